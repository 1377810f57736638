import { SECOND } from "@flight-planner/core/time/units";
import { z } from "zod";

import { findSession } from "../auth/sessions";
import type { Subject } from "../http/subject";
import { type Connection, userRoom } from "./hub";

const HEARTBEAT_MS = 30 * SECOND;
const MAX_FRAMES_PER_HEARTBEAT = 600;
const sessionRoom = (sessionId: string) => `session:${sessionId}`;

export const socketRoutes: Subject = (api, ctx) => {
	const { hub, bus, chores } = ctx;
	const open = new Map<Connection, { answered: boolean; frames: number }>();

	const leaveAll = (connection: Connection) => connection.rooms.forEach((room) => hub.leave(connection, room));

	hub.handle("hello", z.object({ token: z.string().max(200).nullable() }), async (connection, { token }) => {
		leaveAll(connection);
		connection.session = token ? await findSession(ctx, token) : null;
		if (connection.session) {
			hub.join(connection, userRoom(connection.session.userId));
			hub.join(connection, sessionRoom(connection.session.id));
		}
		hub.send(connection, { type: "ready", signedIn: connection.session !== null });
	});
	hub.handle("ping", z.object({}), (connection) => hub.send(connection, { type: "pong" }));

	api.get("/socket", { websocket: true, config: { access: "public" }, schema: { hide: true } }, (socket) => {
		const connection: Connection = { socket, session: null, rooms: new Set() };
		const health = { answered: true, frames: 0 };
		open.set(connection, health);

		// One frame at a time, so that they take effect in the order sent.
		let previous = Promise.resolve();
		socket.on("message", (data) => {
			if (++health.frames > MAX_FRAMES_PER_HEARTBEAT) return socket.close(1008, "Too many frames");
			previous = previous.then(() => chores.run("socket frame", () => hub.receive(connection, String(data))));
		});
		socket.on("pong", () => (health.answered = true));
		socket.on("close", () => {
			open.delete(connection);
			leaveAll(connection);
		});
	});

	chores.every("socket heartbeat", HEARTBEAT_MS, async () => {
		for (const [{ socket }, health] of open) {
			if (health.answered) socket.ping();
			else socket.terminate();
			Object.assign(health, { answered: false, frames: 0 });
		}
	});

	bus.subscribe("trips", (userIds) => userIds.forEach((userId) => hub.toRoom(userRoom(userId), { type: "trips" })));
	bus.subscribe("signouts", (sessionIds) => {
		for (const connection of sessionIds.flatMap((id) => hub.members(sessionRoom(id)))) {
			connection.session = null;
			leaveAll(connection);
			connection.socket.close(1000, "Signed out");
		}
	});
	// Clients fetch what they missed when they reconnect.
	bus.onGap(() => open.forEach((_health, { socket }) => socket.close(1012, "Reconnect")));
};
