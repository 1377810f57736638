import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Config } from "../config";
import { newSecret } from "./secrets";

export const operatorTokenFile = (config: Config): string => join(config.DATA_DIR, "operator-token");

/** The configured token, or the one kept in the data folder, which the first start makes. */
export async function operatorToken(config: Config): Promise<string> {
	if (config.OPERATOR_TOKEN) return config.OPERATOR_TOKEN;
	const file = operatorTokenFile(config);
	const kept = await readFile(file, "utf8").catch(() => "");
	if (kept.trim()) return kept.trim();
	const token = newSecret();
	await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
	await writeFile(file, token, { mode: 0o600 });
	return token;
}
