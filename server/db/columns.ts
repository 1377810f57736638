import { type Instant, toInstant } from "@flight-planner/core/time/units";
import { customType } from "drizzle-orm/pg-core";

/** A `timestamptz` that the code sees as an ISO instant, from either database. */
export const instant = customType<{ data: Instant; driverData: string }>({
	dataType: () => "timestamp (3) with time zone",
	fromDriver: (value) => toInstant(new Date(value).getTime()),
});
