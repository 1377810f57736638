/* Starts Expo's bundler for a phone on this network. */
import { spawnSync } from "node:child_process";

import { expoCommand } from "./build/expo";

const { args, env } = expoCommand(["start", ...process.argv.slice(2)]);
process.exitCode = spawnSync(process.execPath, args, { env, stdio: "inherit" }).status ?? 1;
