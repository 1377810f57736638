import { brokenFile, quote } from "../reader";

/** Each column of the flight table, with the other headings it goes by, in lower case and without punctuation. */
const HEADINGS = {
	flight: "flightno flightnumber flightnr flightnum flt fltno fltnr flightcode number flug flugnummer flugnr vuelo",
	airline: "carrier airlinecode carriercode",
	date: "flightdate dateofflight depdate departuredate startdate start validfrom fromdate datefrom periodfrom firstdate firstflight effective datum fecha",
	until: "enddate end validto validuntil todate dateto periodto lastdate lastflight till discontinue",
	days: "day dow weekday weekdays daysofweek dayofweek daysofoperation operatingdays frequency freq tage verkehrstage dias",
	from: "origin orig org adep depairport departureairport fromairport originairport depstation depapt von origen",
	to: "destination dest des ades arrairport arrivalairport toairport destinationairport arrstation arrapt nach ziel destino",
	departure: "std dep departs depart deptime departuretime scheduleddeparture scheddep time abflug salida",
	arrival: "sta arr arrives arrive arrtime arrivaltime scheduledarrival schedarr ankunft llegada",
	arrival_date: "arrdate",
	type: "servicetype flighttype service svc",
	tour_operator: "touroperatorname charterer veranstalter turoperador",
	codeshares: "codeshare",
	operated_as: "operatingflight",
	aliases: "",
	earlier_stops: "",
	later_stops: "",
	terminal: "term depterminal departureterminal",
	gate: "depgate departuregate flugsteig puerta",
	desks: "desk checkindesks checkindesk counters",
	arrival_terminal: "arrterminal",
	belt: "carousel baggagebelt",
	estimated_departure: "etd estdep estdeparture expecteddeparture",
	estimated_arrival: "eta estarr estarrival expectedarrival",
	actual_departure: "atd",
	actual_arrival: "ata",
	boarding: "boardingtime",
	gate_closes: "",
	status: "flightstatus estado",
	diverted_to: "",
	key: "sourcekey",
	reported_at: "",
};

export type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];

/** Where each column is, and which of them give their times in UTC. */
export type Layout = { index: Partial<Record<Column, number>>; utc: Set<Column>; width: number };

const plain = (heading: string): string =>
	heading
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[^a-z\d]/g, "");

const BY_HEADING = new Map(
	COLUMNS.flatMap((column) => [plain(column), ...HEADINGS[column].split(" ")].map((name) => [name, column] as const)),
);
BY_HEADING.delete("");

const QUALIFIER = /(utc|gmt|z|localtime|local|loc|lt|iata|icao|code)$/;
const SAYS_UTC = /\btimes?\b.{0,12}\b(utc|gmt)\b(?!\s*[+-]\s*\d)/i;
const AIRPORT_OF: Partial<Record<Column, Column>> = { departure: "from", arrival: "to" };
const DATE_OF: Record<string, Column> = { from: "date", von: "date", to: "until" };

/** "Dep" may head airports or times, and "From" airports or dates, so the first value below decides. */
function readHeading(heading: string, sample = ""): { column: Column; utc: boolean; rank: number } | undefined {
	const full = plain(heading);
	const name = BY_HEADING.has(full) ? full : full.replace(QUALIFIER, "");
	const named = BY_HEADING.get(name);
	if (!named) return undefined;
	const column =
		(/^[a-z]{3,4}$/i.test(sample) && /^(dep|arr)(arture|ival)?$/.test(name) && AIRPORT_OF[named]) ||
		(/^\d.{4}/.test(sample) && DATE_OF[name]) ||
		named;
	const utc = /^(utc|gmt|z)$/.test(full.slice(name.length));
	// Of two headings for one column, its own name wins, and local time wins over UTC.
	return { column, utc, rank: full === plain(column) ? 0 : utc || name === "time" || name === "number" ? 2 : 1 };
}

export const countHeadings = (cells: string[]): number =>
	new Set(cells.flatMap((cell) => readHeading(cell)?.column ?? [])).size;

export const isHeader = (cells: string[]): boolean => countHeadings(cells) >= 3;

/** `title` is the text above the header, which may say that all times are UTC. */
export function layoutOf(header: string[], firstRow: string[], title: string): Layout {
	const layout: Layout = { index: {}, utc: new Set(), width: header.length };
	const headings = header.map((heading, at) => readHeading(heading, firstRow[at]?.trim()));
	for (const column of COLUMNS) {
		const [best, second] = headings
			.flatMap((found, at) => (found?.column === column ? [{ ...found, at, text: header[at] ?? "" }] : []))
			.sort((a, b) => a.rank - b.rank);
		if (!best) continue;
		if (second?.rank === best.rank)
			throw brokenFile(`The columns ${quote(best.text)} and ${quote(second.text)} both mean "${column}". Keep one.`);
		layout.index[column] = best.at;
		if (best.utc || (SAYS_UTC.test(title) && !/local|\blt\b/i.test(`${title} ${best.text}`))) layout.utc.add(column);
	}
	const has = (column: Column) => column in layout.index;
	const missing = (["flight", "from", "to"] as const).filter((column) => !has(column)) as Column[];
	if (!has("departure") && !has("arrival") && !has("key")) missing.push("departure");
	if (missing.length > 0) {
		const found = header.filter(Boolean).slice(0, 20).map(quote).join(", ");
		throw brokenFile(`The table has no column for: ${missing.join(", ")}. Its headings are ${found}.`);
	}
	return layout;
}
