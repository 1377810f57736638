import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

/** The package's folder: one above this file in a checkout, two above the bundle in `dist/server`. */
const root = new URL(existsSync(new URL("package.json", import.meta.url)) ? "../" : "../../", import.meta.url);

export const packagePath = (path: string): string => fileURLToPath(new URL(path, root));
