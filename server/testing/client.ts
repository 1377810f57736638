import { randomUUID } from "node:crypto";
import { once } from "node:events";

import WebSocket from "ws";

export const OPERATOR_TOKEN = "test-operator";

/** Calls a server's API as the holder of `token`. Every call resolves to `{ status, headers, body }`. */
export function clientOf(url, token = null) {
	const call =
		(method) =>
		async (path, body = undefined, headers = {}) => {
			const raw = typeof body === "string" || body instanceof Uint8Array;
			const response = await fetch(`${url}/api${path}`, {
				method,
				headers: {
					...(token && { authorization: `Bearer ${token}` }),
					...(body !== undefined && { "content-type": raw ? "application/octet-stream" : "application/json" }),
					...headers,
				},
				body: raw ? body : JSON.stringify(body),
			});
			const text = await response.text();
			const json = text && response.headers.get("content-type")?.includes("application/json");
			return { status: response.status, headers: response.headers, body: json ? JSON.parse(text) : text };
		};

	/** An open socket that has said hello. `frames` holds what it received, and `next` waits for an unread frame. */
	const socket = async () => {
		const ws = new WebSocket(`${url.replace("http", "ws")}/api/socket`);
		const frames = [];
		const read = new Set();
		ws.on("message", (data) => frames.push(JSON.parse(String(data))));
		await once(ws, "open");
		const send = (frame) => ws.send(JSON.stringify(frame));
		const next = async (type) => {
			for (;;) {
				const frame = frames.find((candidate) => candidate.type === type && !read.has(candidate));
				if (frame) return read.add(frame) && frame;
				await once(ws, "message", { signal: AbortSignal.timeout(15_000) });
			}
		};
		send({ type: "hello", token });
		await next("ready");
		return { ws, frames, send, next };
	};

	return {
		token,
		socket,
		get: call("GET"),
		post: call("POST"),
		put: call("PUT"),
		patch: call("PATCH"),
		delete: call("DELETE"),
	};
}

/** What a test does to a demo server from outside. */
export function driverOf(url) {
	const stranger = clientOf(url);
	const operator = clientOf(url, OPERATOR_TOKEN);
	const succeed = ({ status, body }) => {
		if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
		return body;
	};
	const outbox = async () => succeed(await operator.get("/operator/demo/outbox"));
	const codeFor = async (email) => (await outbox()).mails.findLast(({ to }) => to === email)?.code;

	return {
		url,
		stranger,
		operator,
		outbox,
		codeFor,
		setClock: async (now) => succeed(await operator.post("/operator/demo/clock", { now })),
		importTable: async (csv, source = "test") =>
			succeed(await operator.post(`/operator/import?format=csv&source=${source}`, csv)),
		async signIn(email = `${randomUUID()}@example.com`) {
			succeed(await stranger.post("/auth/request", { email }));
			const { token, user } = succeed(await stranger.post("/auth/verify", { email, code: await codeFor(email) }));
			return { ...clientOf(url, token), user };
		},
	};
}
