import { readFileSync } from "node:fs";

import { directory } from "@flight-planner/core/reference/bundled";
import { distanceKm } from "@flight-planner/core/reference/distance";
import type { Airport } from "@flight-planner/core/reference/types";
import { toMs } from "@flight-planner/core/time/units";
import { instantsAt } from "@flight-planner/core/time/zones";
import { parse } from "csv-parse/sync";
import { z } from "zod";

import { approachOf, type Drive } from "../drive";
import { localHour } from "../local-hour";

export type Ride = Drive & { approach: string; airport: Airport; startMs: number; minutes: number };

const number = z.string().min(1).transform(Number).pipe(z.number());
const rideRow = z.object({
	airport: z.string(),
	origin_lat: number,
	origin_lon: number,
	start_local: z.iso.datetime({ local: true, precision: -1 }),
	minutes: number.pipe(z.number().positive()),
});

/** Reads observed taxi rides from a CSV file with the columns of `rideRow`. */
export function readRides(file: string): Ride[] {
	const rows = z.array(rideRow).parse(parse(readFileSync(file), { columns: true, bom: true }));
	return rows.map(({ airport: code, origin_lat: lat, origin_lon: lon, start_local: local, minutes }, index) => {
		const airport = directory.airport(code);
		const start = airport && instantsAt(local.slice(0, 10), local.slice(11, 16), airport.timeZone)[0];
		if (!start) throw new Error(`Ride ${index + 1}: no such airport, or no such local time there`);
		const startMs = toMs(start);
		const way = { km: distanceKm({ lat, lon }, airport), approach: approachOf(airport, { lat, lon }) };
		return { ...way, ...localHour(startMs, airport), airport, startMs, minutes };
	});
}
