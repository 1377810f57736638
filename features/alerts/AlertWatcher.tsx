export const AlertWatcher = () => null;
