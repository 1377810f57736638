export const airports = {};
