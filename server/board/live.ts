/* Tells the sockets that watch a board what has changed on it. */
import { boardWatch } from "@flight-planner/core/api/board";
import { type Direction, DIRECTIONS, type FeedState } from "@flight-planner/core/board/types";
import { boardAirport, boardTime } from "@flight-planner/core/board/window";
import type { Flight } from "@flight-planner/core/flights/types";
import { SECOND } from "@flight-planner/core/time/units";

import type { Context } from "../context";
import { boardState } from "../flights/feed";
import { requireAirport } from "../reference/lookup";
import { samplesChanged, sampleTimeMs, sampleWithId } from "../samples/feed";
import { isSampleId } from "../samples/ids";
import { movesSamples } from "../samples/state";
import { listedWithIds } from "./listed";

/** Past this many flights, fetching the compressed board again is cheaper. */
export const MAX_DELTA_FLIGHTS = 200;
const TICK_MS = 2 * SECOND;
const ROOM_PREFIX = "board:";

/** What a board's watchers were last told. `sampleMs` is null on a real board. */
type Watched = { room: string; airport: string; direction: Direction; feed: FeedState; sampleMs: number | null };

const roomOf = (airportId: string, direction: Direction): string => `${ROOM_PREFIX}${airportId}:${direction}`;

/** Reads the bus's `boards` news as the changed flights' ids by airport, with null where anything may have changed. */
export function changesOf(items: string[]): Map<string, string[] | null> {
	const changes = new Map<string, string[] | null>();
	for (const item of items) {
		const [airportId = "", flightId] = item.split(":");
		const known = changes.get(airportId);
		changes.set(airportId, flightId && known !== null ? [...(known ?? []), flightId] : null);
	}
	return changes;
}

export function startLiveBoards(ctx: Context): void {
	const { hub, bus, chores } = ctx;
	const watched = new Map<string, Watched>();

	// One piece of news at a time, so that an older delta never overtakes a newer one.
	let previous = Promise.resolve();
	const inTurn = (task: () => Promise<void>) => (previous = previous.then(() => chores.run("live boards", task)));

	const sendStale = ({ room, airport, direction }: Watched) =>
		hub.toRoom(room, { type: "board.stale", airport, direction });

	function sendDelta(board: Watched, flights: Flight[], removed: string[]): void {
		const { room, airport, direction } = board;
		const count = flights.length + removed.length;
		if (count > MAX_DELTA_FLIGHTS) sendStale(board);
		else if (count > 0) hub.toRoom(room, { type: "board.delta", airport, direction, flights, removed });
	}

	async function readState(airport: string, direction: Direction): Promise<Watched> {
		const { feed, samples } = await boardState(ctx, airport, direction);
		return {
			room: roomOf(airport, direction),
			airport,
			direction,
			feed,
			sampleMs: samples ? await sampleTimeMs(ctx) : null,
		};
	}

	async function sendChanges(boards: Watched[], ids: string[]): Promise<void> {
		const samples = await Promise.all(ids.filter(isSampleId).map((id) => sampleWithId(ctx, id)));
		const changed = [...(await listedWithIds(ctx.db, ids)), ...samples.flatMap((sample) => sample ?? [])];
		for (const board of boards) {
			const { airport, direction } = board;
			const here = changed.filter((flight) => flight.depAirportId === airport || flight.arrAirportId === airport);
			const shown = here.filter(
				(flight) => boardAirport(flight, direction) === airport && boardTime(flight, direction),
			);
			sendDelta(
				board,
				shown,
				ids.filter((id) => !here.some((flight) => flight.id === id)),
			);
		}
	}

	/** Notices what the clock and the sources have changed. With new sources, samples may have come or gone. */
	async function review({ newSources = false } = {}): Promise<void> {
		for (const board of [...watched.values()]) {
			if (!hub.isOccupied(board.room)) {
				watched.delete(board.room);
				continue;
			}
			const now = await readState(board.airport, board.direction);
			if (now.feed !== board.feed || (newSources && now.sampleMs !== null)) sendStale(board);
			else if (board.sampleMs !== null && now.sampleMs !== null && now.sampleMs !== board.sampleMs) {
				const changed = await samplesChanged(ctx, board.airport, board.direction, board.sampleMs, now.sampleMs);
				if (changed) sendDelta(board, changed, []);
				else sendStale(board);
			}
			watched.set(board.room, now);
		}
	}

	hub.handle("board.watch", boardWatch, async (connection, { airport, direction }) => {
		for (const room of connection.rooms) if (room.startsWith(ROOM_PREFIX)) hub.leave(connection, room);
		if (airport === null) return;
		const board = await readState(requireAirport(airport).id, direction);
		hub.join(connection, board.room);
		if (!watched.has(board.room)) watched.set(board.room, board);
		hub.send(connection, { type: "board.stale", airport: board.airport, direction });
	});

	bus.subscribe("boards", (items) => {
		for (const [airportId, ids] of changesOf(items)) {
			const boards = DIRECTIONS.flatMap((direction) => watched.get(roomOf(airportId, direction)) ?? []);
			if (boards.length === 0) continue;
			void inTurn(async () => {
				if (!ids) return boards.forEach(sendStale);
				await sendChanges(boards, ids).catch((error: unknown) => {
					boards.forEach(sendStale);
					throw error;
				});
			});
		}
	});
	bus.subscribe("sources", (items) => inTurn(() => review({ newSources: movesSamples(items) })));
	bus.subscribe("clock", () => inTurn(review));
	chores.every("live boards", TICK_MS, () => inTurn(review));
}
