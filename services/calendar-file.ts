import { type Instant, toMs } from "@flight-planner/core/time/units";

export type CalendarEntry = {
	id: string;
	title: string;
	start: Instant;
	end: Instant;
	timeZone: string;
	location: string;
	notes: string;
};

export const CALENDAR_FILE = { name: "flight.ics", type: "text/calendar" };

export async function calendarFile({ id, title, start, end, location, notes }: CalendarEntry): Promise<string> {
	const { createEvent } = await import("ics");
	const { value, error } = createEvent({
		uid: id,
		productId: "flight-tracking-planner",
		title,
		location,
		description: notes,
		start: toMs(start),
		end: toMs(end),
		startOutputType: "utc",
		endOutputType: "utc",
	});
	if (!value) throw error;
	return value;
}
