import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { CALENDAR_FILE, type CalendarEntry, calendarFile } from "./calendar-file";

/** Opens the system's own event form. A phone without one gets the event as a file to pass to any calendar app. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
	const { id, start, end, ...details } = entry;
	try {
		await createEventInCalendarAsync({ ...details, startDate: new Date(start), endDate: new Date(end) });
	} catch {
		const file = new File(Paths.cache, CALENDAR_FILE.name);
		file.write(await calendarFile(entry));
		await shareAsync(file.uri, { mimeType: CALENDAR_FILE.type, UTI: "com.apple.ical.ics" });
	}
}
