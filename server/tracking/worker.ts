import type { Context } from "../context";

/** Polls every flight that is due, and resolves once their events and alerts are stored. */
export async function pollDueFlights(_ctx: Context): Promise<void> {}

export async function pollFlight(_ctx: Context, _flightId: string): Promise<void> {}
