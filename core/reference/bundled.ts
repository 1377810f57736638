import reference from "../data/reference.json";
import type { ReferenceData } from "./data";
import { createDirectory } from "./directory";

export const bundledData = reference as ReferenceData;

/** For the server and tests. The app goes through its store, which loads the data late and knows newer versions. */
export const directory = createDirectory(bundledData);
