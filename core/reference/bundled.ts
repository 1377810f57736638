import reference from "../data/reference.json";
import type { ReferenceData } from "./data";
import { createDirectory } from "./directory";

// From here, the app loads the data and the code that reads it as one piece.
export { createDirectory };

export const bundledData = reference as ReferenceData;

/** For the server and tests. The app goes through its store, which loads this late and knows newer versions. */
export const directory = createDirectory(bundledData);
