import { type DateOrder, quote, skip } from "../reader";
import { type Day, dayOf } from "../series";

const MONTHS = [
	"january januar enero",
	"february februar febrero",
	"march märz mrz marzo",
	"april abril",
	"may mai mayo",
	"june juni junio",
	"july juli julio",
	"august agosto",
	"september septiembre",
	"october oktober octubre",
	"november noviembre",
	"december dezember diciembre",
].map((names) => names.split(" "));

/** Spreadsheets count days from 1899-12-30. */
export const SPREADSHEET_EPOCH: Day = -25569;

const LEADING_WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? |^(?:mo|di|mi|do|fr|sa|so)\.?,? /;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))z?$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*(?:de )?([a-zä]{3,10})[-/., ]*(?:de )?(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-zä]{3,10})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
const YEAR_THEN_NAME = /^(\d{4})[-/. ]([a-zä]{3,10})[-/. ](\d\d?)$/;
/** The spelling that has day and month in either order. */
export const YEAR_LAST = /(?<![\d.:/-])(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?![\d:])/;

const fullYear = (digits = ""): number => Number(digits) + (digits.length === 2 ? 2000 : 0);
const monthOf = (name = ""): number => MONTHS.findIndex((names) => names.some((one) => one.startsWith(name))) + 1;

/** Undefined for text that is no date. */
export function parseDate(cell: string, order?: DateOrder): Day | undefined {
	const text = cell.toLowerCase().replace(LEADING_WEEKDAY, "");
	let parts = YEAR_FIRST.exec(text);
	if (parts) return dayOf(Number(parts[1]), Number(parts[2] ?? parts[4]), Number(parts[3] ?? parts[5]));
	if ((parts = DAY_THEN_NAME.exec(text))) return dayOf(fullYear(parts[3]), monthOf(parts[2]), Number(parts[1]));
	if ((parts = NAME_THEN_DAY.exec(text))) return dayOf(fullYear(parts[3]), monthOf(parts[1]), Number(parts[2]));
	if ((parts = YEAR_THEN_NAME.exec(text))) return dayOf(Number(parts[1]), monthOf(parts[2]), Number(parts[3]));
	if (/^[3-6]\d{4}$/.test(text)) return Number(text) + SPREADSHEET_EPOCH;
	parts = YEAR_LAST.exec(text);
	if (parts?.[0] !== text) return undefined;
	const [first, second] = [Number(parts[1]), Number(parts[3])];
	return order === "mdy" ? dayOf(fullYear(parts[4]), first, second) : dayOf(fullYear(parts[4]), second, first);
}

const WEEKDAYS = [
	"monday montag lunes",
	"tuesday dienstag martes",
	"wednesday mittwoch miércoles miercoles",
	"thursday donnerstag jueves",
	"friday freitag viernes",
	"saturday samstag sábado sabado",
	"sunday sonntag domingo",
].map((names) => names.split(" "));
export const EVERY_DAY: ReadonlySet<number> = new Set([1, 2, 3, 4, 5, 6, 7]);

/** Reads "135", "1.3.5..", "1-5", "X67", "Mon Wed Fri", "Fri-Sun" and "daily". 1 is Monday. */
export function parseWeekdays(cell: string): ReadonlySet<number> {
	const unreadable = () => skip(`${quote(cell)} is not a list of weekdays. Write 135 or Mon Wed Fri.`);
	const text = cell.toLowerCase().replaceAll("–", "-");
	if (/^(daily|every day|täglich|diario)$/.test(text)) return EVERY_DAY;
	// With a place for each day, a dash is a day off and not a range.
	if (/^[1\W0_][2\W0_][3\W0_][4\W0_][5\W0_][6\W0_][7\W0_]$/.test(text) || /^0*1?0*2?0*3?0*4?0*5?0*6?0*7?0*$/.test(text))
		return new Set((text.match(/[1-7]/g) ?? unreadable()).map(Number));

	const numbered = text
		.replace(/^x(?=\d)/, "")
		.replace(/\p{L}+/gu, (word) => {
			const name = word.replace(/days$/, "day");
			return String(WEEKDAYS.findIndex((names) => name.length > 1 && names.some((one) => one.startsWith(name))) + 1);
		})
		.replace(/^([1-7]) ?- ?([1-7])$|(?<=[ ,;/])([1-7])-([1-7])|^([1-7])-([1-7])(?=[ ,;/])/g, (range) => {
			const [first, last] = [Number(range[0]), Number(range.at(-1))];
			return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => ((first - 1 + step) % 7) + 1).join("");
		});
	if (/[^1-7\s,.;/_+&-]/.test(numbered)) unreadable();
	const days = new Set((numbered.match(/[1-7]/g) ?? unreadable()).map(Number));
	return text.startsWith("x") ? new Set([...EVERY_DAY].filter((day) => !days.has(day))) : days;
}
