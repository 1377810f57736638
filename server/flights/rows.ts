import { statusOf } from "@flight-planner/core/flights/status";
import type { Flight } from "@flight-planner/core/flights/types";

import type { FlightRow } from "./tables";

export function flightOf({ listed, editorId, aliases, reports, mergedInto, ...row }: FlightRow): Flight {
	return { ...row, status: statusOf(row) };
}
