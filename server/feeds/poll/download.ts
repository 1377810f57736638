import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";

import { SECOND } from "@flight-planner/core/time/units";

import { Refusal } from "../../http/refusal";
import type { Address, Source } from "./feeds-file";

const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

/** What tells whether a source has changed since its last good reply. */
export type Validators = { etag: string | null; lastModified: string | null };
export type Download = Validators & { bytes: AsyncIterable<Uint8Array> };

const failed = (message: string, retryAfterSeconds?: number) =>
	new Refusal(502, "feed_failed", message, retryAfterSeconds);

/** Only an error's code is kept, as its message may quote the address. */
function describe(error: unknown, what: string): Refusal {
	if (error instanceof Refusal) return error;
	const { name, code, cause } = error as NodeJS.ErrnoException;
	if (name === "TimeoutError") return failed("The feed did not answer in time.");
	return failed(`${what} (${(cause as NodeJS.ErrnoException | undefined)?.code ?? code ?? name}).`);
}

export function retryAfterSeconds(header: string | null, nowMs: number): number | undefined {
	const seconds = /^\d+$/.test(header ?? "") ? Number(header) : (Date.parse(header ?? "") - nowMs) / SECOND;
	return seconds > 0 ? seconds : undefined;
}

/** The operator's headers and body may hold keys, so they go only to the origin that they were written for. */
async function follow({ url, headers, body }: Address, known: Validators, signal: AbortSignal): Promise<Response> {
	const conditions = {
		...(known.etag && { "if-none-match": known.etag }),
		...(known.lastModified && { "if-modified-since": known.lastModified }),
	};
	let target = new URL(url);
	let trusted = true;
	for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
		const response = await fetch(target, {
			method: body ? "POST" : "GET",
			headers: { ...(!body && conditions), ...(trusted && headers) },
			body,
			redirect: "manual",
			signal,
		});
		const location = REDIRECTS.includes(response.status) && response.headers.get("location");
		if (!location) return response;
		await response.body?.cancel();
		const next = new URL(location, target);
		if (!/^https?:$/.test(next.protocol) || (target.protocol === "https:" && next.protocol === "http:"))
			throw failed("The feed redirects to an address that is less secure, or not HTTP.");
		trusted &&= next.origin === target.origin;
		if (!trusted || response.status === 303) body = undefined;
		target = next;
	}
	throw failed(`The feed redirects more than ${MAX_REDIRECTS} times.`);
}

async function fromAddress(address: Address, known: Validators, signal: AbortSignal): Promise<Download | null> {
	const { status, headers, body } = await follow(address, known, signal);
	if (status === 304) return null;
	if (status !== 200 || !body) {
		await body?.cancel();
		throw failed(`The feed answered ${status}.`, retryAfterSeconds(headers.get("retry-after"), Date.now()));
	}
	async function* bytes(stream: AsyncIterable<Uint8Array>) {
		try {
			yield* stream;
		} catch (error) {
			throw describe(error, "The reply was cut short");
		}
	}
	return { etag: headers.get("etag"), lastModified: headers.get("last-modified"), bytes: bytes(body) };
}

async function fromFile(path: string, known: Validators, signal: AbortSignal): Promise<Download | null> {
	const version = () => stat(path).then(({ mtimeMs, size }) => `${mtimeMs} ${size}`);
	const etag = await version();
	if (etag === known.etag) return null;
	async function* bytes() {
		try {
			yield* createReadStream(path, { signal });
			if ((await version()) !== etag) throw failed("The file changed while it was read.");
		} catch (error) {
			throw describe(error, "The file cannot be read");
		}
	}
	return { etag, lastModified: null, bytes: bytes() };
}

/** A source's content, or null when it has not changed. A failure is a Refusal whose message holds no secret. */
export function download({ from }: Source, known: Validators, signal: AbortSignal): Promise<Download | null> {
	return "file" in from
		? fromFile(from.file, known, signal).catch((error) => Promise.reject(describe(error, "The file cannot be read")))
		: fromAddress(from, known, signal).catch((error) => Promise.reject(describe(error, "The feed cannot be reached")));
}
