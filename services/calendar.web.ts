import { CALENDAR_FILE, type CalendarEntry, calendarFile } from "./calendar-file";

export async function addToCalendar(entry: CalendarEntry): Promise<void> {
	const link = document.createElement("a");
	link.href = `data:${CALENDAR_FILE.type};charset=utf-8,${encodeURIComponent(await calendarFile(entry))}`;
	link.download = CALENDAR_FILE.name;
	link.click();
}
