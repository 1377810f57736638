import { SECOND } from "@flight-planner/core/time/units";
import { BehaviorSubject } from "./rx";

const TOLERANCE_MS = 30 * SECOND;

/** How far the server's clock is ahead of this device's. Countdowns follow the server, so a wrong phone clock is harmless. */
export const clockSkew$ = new BehaviorSubject(0);

export const nowMs = (): number => Date.now() + clockSkew$.value;

export function noteServerTime(serverMs: number): void {
	const skew = serverMs - Date.now();
	if (Math.abs(skew - clockSkew$.value) > TOLERANCE_MS) clockSkew$.next(Math.abs(skew) > TOLERANCE_MS ? skew : 0);
}
