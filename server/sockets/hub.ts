import type { ServerFrame } from "@flight-planner/core/api/socket";
import type { Logger } from "pino";
import type { WebSocket } from "ws";
import type { z } from "zod";

import type { Session } from "../auth/sessions";
import { Refusal } from "../http/refusal";

/** A reader this far behind is cut off, and catches up when it reconnects. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export type Connection = { socket: WebSocket; session: Session | null; rooms: Set<string> };

export const userRoom = (userId: string): string => `user:${userId}`;

/** This process's open sockets, by room. News from other processes arrives over the bus. */
export class Hub {
	private readonly rooms = new Map<string, Set<Connection>>();
	private readonly handlers = new Map<string, (connection: Connection, frame: unknown) => unknown>();

	constructor(private readonly log: Logger) {}

	/** Handles one type of frame. A `Refusal` thrown here goes back as a `refused` frame. */
	handle<Frame>(
		type: string,
		schema: z.ZodType<Frame>,
		handler: (connection: Connection, frame: Frame) => unknown,
	): void {
		this.handlers.set(type, (connection, frame) => {
			const { data, error } = schema.safeParse(frame);
			if (error) throw new Refusal(400, "invalid_request", error.issues[0]?.message ?? "Invalid frame");
			return handler(connection, data);
		});
	}

	async receive(connection: Connection, text: string): Promise<void> {
		const frame = parseFrame(text);
		try {
			const handler = this.handlers.get(String(frame.type));
			if (!handler) throw new Refusal(400, "invalid_request", "Expected a JSON object with a known type");
			await handler(connection, frame);
		} catch (error) {
			if (error instanceof Refusal) {
				const clientId = typeof frame.clientId === "string" ? frame.clientId : undefined;
				return this.send(connection, { type: "refused", code: error.code, message: error.message, clientId });
			}
			// The client reconnects and sends again what was not answered.
			this.log.error({ err: error }, "A socket frame failed");
			connection.socket.close(1011);
		}
	}

	join(connection: Connection, room: string): void {
		if (connection.socket.readyState !== connection.socket.OPEN) return;
		connection.rooms.add(room);
		this.rooms.set(room, (this.rooms.get(room) ?? new Set()).add(connection));
	}

	leave(connection: Connection, room: string): void {
		connection.rooms.delete(room);
		const members = this.rooms.get(room);
		members?.delete(connection);
		if (members?.size === 0) this.rooms.delete(room);
	}

	members(room: string): Connection[] {
		return [...(this.rooms.get(room) ?? [])];
	}

	isOccupied(room: string): boolean {
		return this.rooms.has(room);
	}

	occupiedRooms(): string[] {
		return [...this.rooms.keys()];
	}

	send(connection: Connection, frame: ServerFrame): void {
		write(connection, JSON.stringify(frame));
	}

	toRoom(room: string, frame: ServerFrame): void {
		const members = this.rooms.get(room);
		if (!members) return;
		const text = JSON.stringify(frame);
		for (const connection of members) write(connection, text);
	}
}

function write({ socket }: Connection, text: string): void {
	if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
	else socket.send(text);
}

function parseFrame(text: string): Record<string, unknown> {
	try {
		return Object(JSON.parse(text));
	} catch {
		return {};
	}
}
