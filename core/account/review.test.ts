import { expect, test } from "vitest";

import { DAY, HOUR, toInstant } from "../time/units";
import { reviewIsDue } from "./review";

const now = Date.UTC(2027, 6, 17);
const trip = (phase, hoursAhead) => ({
	flight: { phase, withdrawn: false, schedDep: toInstant(now + hoursAhead * HOUR) },
});

test.each([
	["before any landing", [trip("departed", -8)], null, false],
	["after a landing", [trip("landed", -4)], null, true],
	["89 days after the last time", [trip("landed", -4)], 89, false],
	["90 days after the last time", [trip("landed", -4)], 90, true],
	["between two connecting flights", [trip("landed", -4), trip("scheduled", 1)], null, false],
])("the review prompt %s", (_when, trips, daysAgo, due) => {
	expect(reviewIsDue(trips, daysAgo && toInstant(now - daysAgo * DAY), now)).toBe(due);
});
