import { compactNumber } from "@flight-planner/core/flights/numbers";
import { DAY, toInstant, toMs } from "@flight-planner/core/time/units";

import { seedOf } from "./chance";
import { type Leg, legsOn } from "./legs";
import type { World } from "./world";

const SAMPLE_ID = /^[\da-f]{8}-([\da-f]{4})-8([\da-f]{3})-a5a5-([\da-f]{12})$/;
const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, "0");

/**
 * A version 8 UUID of the route's hash, the day, the leg and the number. New reference data may give a number to
 * another route, and the hash keeps an old id from naming that flight.
 */
export function idOf({ service, day, index, from, to }: Leg): string {
	const number = hex(parseInt(compactNumber(service), 36), 12);
	return `${hex(seedOf(from.id + to.id + number + day), 8)}-${hex(toMs(day) / DAY, 4)}-8${hex(index, 3)}-a5a5-${number}`;
}

export const isSampleId = (id: string): boolean => SAMPLE_ID.test(id);

export function legWithId(world: World, id: string): Leg | undefined {
	const [days = 0, index = 0, number = 0] = (SAMPLE_ID.exec(id) ?? []).slice(1).map((field) => parseInt(field, 16));
	const service = world.byNumber.get(number.toString(36).toUpperCase());
	const leg = service && legsOn(service, toInstant(days * DAY).slice(0, 10))[index];
	return leg && idOf(leg) === id ? leg : undefined;
}
