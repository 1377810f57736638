import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { getRandomValues } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { CALENDAR_FILE, type CalendarEntry, calendarFile } from "./calendar-file";

/** Opens the system's own event form. A phone without one gets the event as a file to pass to any calendar app. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
	const { id, start, end, ...details } = entry;
	try {
		await createEventInCalendarAsync({ ...details, startDate: new Date(start), endDate: new Date(end) });
	} catch {
		// The file's library draws a random id, and Hermes has no `crypto` of its own.
		globalThis.crypto ??= { getRandomValues } as Crypto;
		const file = new File(Paths.cache, CALENDAR_FILE.name);
		file.write(await calendarFile(entry));
		await shareAsync(file.uri, { mimeType: CALENDAR_FILE.type, UTI: "com.apple.ical.ics" });
	}
}
