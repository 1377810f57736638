import type { airports as english } from "../en/airports";

export const airports: typeof english = {};
