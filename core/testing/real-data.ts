import { resolve } from "node:path";

/** A path in the folder of real schedules, boards and rides, which is not part of the project. */
export const realData = (path) => resolve(process.env.REAL_DATA_DIR ?? "../shared/data", path);
