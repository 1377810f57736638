import type { LocalTime } from "../time/units";
import type { Language } from "../words/languages";

export type Position = { lat: number; lon: number };

export type Airport = Position & {
	/** The IATA code it first had here, or its ICAO code where it has none. Never changes. */
	id: string;
	iata: string | null;
	icao: string | null;
	name: string;
	city: string;
	countryCode: string;
	timeZone: string;
	/** Minutes before departure at which the desks open, where nothing better is known. */
	defaultDomesticCheckinMin: number;
	defaultIntlCheckinMin: number;
	scheduled: boolean;
	/** How busy it is, from 0 to 10,000: roughly its yearly passengers in ten thousands. */
	rank: number;
};

export const OFFSET_NAMES = [
	"onlineCheckinOpenH",
	"onlineCheckinCloseH",
	"airportCheckinOpenMin",
	"airportCheckinCloseMin",
] as const;
export type OffsetName = (typeof OFFSET_NAMES)[number];
/** Time before the scheduled departure. Null where this party sets none. */
export type CheckinOffsets = Record<OffsetName, number | null>;

export type CheckinRule = CheckinOffsets & { unverified: OffsetName[] };

export type Airline = {
	/** What flights carry as `carrierCode`: IATA where it has one of its own, else ICAO. */
	code: string;
	iata: string | null;
	icao: string | null;
	name: string;
	countryCode: string | null;
	checkin: { domestic: CheckinRule; international: CheckinRule } | null;
};

export type Names = Record<Language, string>;

export type Country = {
	code: string;
	names: Names;
	currencies: string[];
	callingCodes: number[];
	languages: string[];
	schengen: boolean;
};

export type ExpressTrain = Position & {
	airportId: string;
	line: string;
	/** The city station, which the position is of. */
	station: string;
	minutes: number;
	headwayMin: number;
	/** Local times at the city station; null is unknown. A last train before the first is after midnight. */
	firstTrain: LocalTime | null;
	lastTrain: LocalTime | null;
};

/** Look-ups over one version of the reference data. Codes may be in any letter case. */
export type Directory = {
	version: string;
	airports: () => readonly Airport[];
	airlines: () => readonly Airline[];
	/** By id, IATA, ICAO or former code. */
	airport: (code: string) => Airport | undefined;
	/** By IATA or ICAO code. */
	airline: (code: string) => Airline | undefined;
	country: (code: string) => Country | undefined;
	/** The code itself where it is unknown. */
	countryName: (code: string, language: Language) => string;
	languageName: (code: string, language: Language) => string;
	expressTrains: (airportId: string) => ExpressTrain[];
	/** Best first. */
	searchAirports: (query: string, limit?: number) => Airport[];
	/** Those with scheduled flights, in the world or in one country. */
	busiestAirports: (limit: number, countryCode?: string) => Airport[];
	nearestAirports: (position: Position, limit?: number) => Airport[];
};
