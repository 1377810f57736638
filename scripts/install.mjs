/* Installs the packages unless those of this lock file are there. It is plain JavaScript, since it runs before them. */
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const STAMP = "node_modules/.installed-lock";
const wanted = createHash("sha256").update(readFileSync("package-lock.json")).digest("hex");

if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== wanted) {
	console.error("Installing packages. The first time this takes a minute or two...");
	const command = existsSync("node_modules") ? "install --no-save" : "ci";
	// Progress goes to stderr, so that a command's own output stays clean.
	const { status } = spawnSync(`npm ${command} --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error`, {
		shell: true,
		stdio: ["ignore", 2, 2],
	});
	if (status !== 0) process.exit(status ?? 1);
	writeFileSync(STAMP, wanted);
}
