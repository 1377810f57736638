import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

export async function freePort() {
	const probe = createServer().listen(0, "127.0.0.1");
	await once(probe, "listening");
	const { port } = probe.address();
	await once(probe.close(), "close");
	return port;
}

/** Debian keeps the server's programs off the path. */
export function postgresProgram(name) {
	const debian = "/usr/lib/postgresql";
	return existsSync(debian) ? join(debian, readdirSync(debian).sort().at(-1), "bin", name) : name;
}

/** A PostgreSQL server of its own, with default settings, in a temporary folder. */
export async function startPostgres() {
	const folder = mkdtempSync(join(tmpdir(), "flight-planner-pg-"));
	chmodSync(folder, 0o777);
	const data = join(folder, "data");
	const port = await freePort();
	const run = (name, ...args) => {
		// PostgreSQL refuses to run as root.
		const [command, ...rest] = [
			...(process.getuid() === 0 ? ["runuser", "-u", "postgres", "--"] : []),
			postgresProgram(name),
			...args,
		];
		execFileSync(command, rest, { cwd: folder, stdio: ["ignore", "ignore", "inherit"] });
	};
	const control = (...args) =>
		run(
			"pg_ctl",
			"-D",
			data,
			"-l",
			join(folder, "log"),
			"-o",
			`-p ${port} -k ${folder} -h 127.0.0.1 -N 300`,
			"-w",
			...args,
		);

	run("initdb", "-D", data, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
	control("start");
	return {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		restart: () => control("-m", "immediate", "restart"),
		stop() {
			control("-m", "immediate", "stop");
			rmSync(folder, { recursive: true, force: true });
		},
	};
}
