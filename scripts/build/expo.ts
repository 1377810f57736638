import { spawnSync } from "node:child_process";

/** Node's arguments and environment for Expo's command, without its online checks and telemetry. */
export const expoCommand = (args: string[]) => ({
	args: ["node_modules/expo/bin/cli", ...args],
	env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

/** Its output shows only when it fails. */
export function expo(args: string[]): string {
	const command = expoCommand(args);
	const { status, stdout, stderr } = spawnSync(process.execPath, command.args, { env: command.env, encoding: "utf8" });
	if (status !== 0) throw new Error(`expo ${args.join(" ")} failed:\n${stdout}${stderr}`);
	return stdout;
}

export function exportPhoneBundles(folder: string): void {
	// The Hermes compiler is not built for Linux on Arm.
	const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
	expo(["export", "--platform", "ios", "--platform", "android", "--output-dir", folder, ...bytecode]);
}
