#!/usr/bin/env node
import { Command } from "commander";

import { version } from "../../package.json";
import { SetupError } from "../config";
import { addDemoCommands } from "./demo";
import { addFeedCommands } from "./feeds";
import { addServeCommand } from "./serve";

const program = new Command()
	.name("flight-planner")
	.description("The Flight Tracking Planner's server")
	.version(version);
addServeCommand(program);
addFeedCommands(program);
addDemoCommands(program);

try {
	await program.parseAsync();
} catch (error) {
	if (!(error instanceof SetupError)) throw error;
	console.error(error.message);
	process.exitCode = 1;
}
