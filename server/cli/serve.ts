import type { Command } from "commander";

import { type Config, readConfig, SetupError } from "../config";
import { localAddress } from "./operator";

function greeting(config: Config, address: string): string {
	const ready = `\nFlight Planner is ready at ${address}`;
	if (config.MODE === "live") return ready;
	return `${ready}

Demo mode. Things to try:
  1. Sign in with any e-mail address. The code prints here.
  2. Open the Board, pick an airport and track a flight.${config.samples ? " Flights are samples until you import real ones." : ""}
  3. Open the trip and plan when to leave home.
  4. In another terminal, delay it: npm run -s cli -- demo delay "LH 400" 40

On a phone in the same network:
  Restart with HOST=0.0.0.0 and open this computer's address, port ${config.PORT}, in its browser.
  For the native app, also run "npm run phone" and scan the QR code. See docs/phones.md.
`;
}

async function serve(): Promise<void> {
	const config = readConfig(process.env);
	console.log(config.DATABASE_URL ? "Connecting to PostgreSQL..." : `Opening the database in ${config.DATA_DIR}...`);
	const { startServer } = await import("../server");
	const server = await startServer(config).catch((error: NodeJS.ErrnoException) => {
		throw error.code === "EADDRINUSE" ? new SetupError(`Port ${config.PORT} is in use. Set PORT to another.`) : error;
	});
	if (server.ctx.outbox) server.ctx.outbox.onMail = ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`);

	// Under npm a signal arrives twice: from the terminal, and passed on.
	let closing: Promise<void> | undefined;
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.on(signal, () => (closing ??= server.close().then(() => process.exit())));
	}
	const listening = { ...config, PORT: Number(new URL(server.url).port || 80) };
	console.log(greeting(listening, localAddress(listening)));
}

export function addServeCommand(program: Command): void {
	program.command("serve").description("serve the API and the web app").action(serve);
}
