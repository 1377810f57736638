import { fold } from "@flight-planner/core/reference/fold";
import { countries } from "countries-list";

import { aircodesAirlines, correctionLines, openFlightsAirlines } from "./sources";

type Entry = { iata: string; icao: string; country: string; name: string };

const TRADING_AS = /.*\b(?:d\/b\/a\/?|t\/a|dba|trading as)\s+/i;
const LEGAL_FORMS =
	"ltd|ltda|limited|inc|llc|l\\.l\\.c|lp|plc|p\\.l\\.c|co|corp|corporation|company|holdings?|group|public|pty|pte|pvt|private|" +
	"gmbh|kg|ag|ab|as|a\\.s|a/s|aps|oyj?|oü|nv|n\\.v|bv|b\\.v|sa|s\\.a|s\\.a\\.[cseu]|sas|de c\\.?v|s\\.?p\\.?a|s\\.?r\\.?[lo]|s\\.l|" +
	"sia|uab|kft|sp\\. z\\.?o\\.o|sdn|bhd|berhad|pt|[cop]?jsc|joint(?: stock)?|open|closed|c\\.a|hf|ou|llp|aircompany|limited liability|soc|dac|fze|d\\.o\\.o";
const TRAILING_FORMS = new RegExp(`(?:[ ,]+(?:${LEGAL_FORMS})\\.?)+$`, "i");
const LEADING_FORM =
	/^(?:[COP]?JSC|LLC|PT\.?|(?:Closed |Open )?Joint Stock Company|Limited Liability Company|P\.T\.|Air ?company|The Airline) /i;

/** The sources give legal names: "Sun Country Inc d/b/a Sun Country Airlines", "Aegean Airlines, S.A.". */
export const tradingName = (legal: string): string =>
	legal
		.replace(TRADING_AS, "")
		.replace(/\s*\(.*?\)|["“”|]/g, "")
		.replace(/\s+/g, " ")
		.trim()
		.replace(LEADING_FORM, "")
		.replace(TRAILING_FORMS, "");

const COUNTRY_CODES = new Map(Object.entries(countries).map(([code, { name }]) => [name, code]));

/** OpenFlights is years old and codes get reused, so its row counts only where a second field agrees. */
function countryOf(iata: string, icao: string, name: string): string {
	const firstWord = (text: string) => fold(text).split(" ")[0];
	const known = openFlightsAirlines.find(
		(other) => other.icao === icao && (other.iata === iata || firstWord(other.name) === firstWord(name)),
	);
	return COUNTRY_CODES.get(known?.country ?? "") ?? "";
}

function corrected(): Entry[] {
	return correctionLines("airlines.txt").map((line) => {
		const [iata = "", icao = "", country = "", ...name] = line.split(" ");
		return { iata: iata === "-" ? "" : iata, icao, country, name: name.join(" ") };
	});
}

/** Rows of `ReferenceData.airlines`. */
export function buildAirlines(): string[] {
	const own = corrected();
	const listed = aircodesAirlines
		// Booking systems have codes that start with 1, and railways and ferries have no ICAO code.
		.filter(({ iata, icao }) => /^(?!1)[A-Z\d]{2}\*?$/.test(iata) && /^[A-Z]{3}$/.test(icao))
		.filter(({ name }) => !/association/i.test(name))
		.filter(({ icao }) => !own.some((entry) => entry.icao === icao))
		.map(({ iata, icao, name }): Entry => {
			const code = iata.slice(0, 2);
			return { iata: code, icao, country: countryOf(code, icao, name), name: tradingName(name) };
		});
	// Of two airlines with one IATA code, travellers mean the one that carries passengers.
	const carriesFreight = ({ name }: Entry) => Number(/cargo|freight|express|courier|logistic/i.test(name));
	listed.sort((a, b) => a.iata.localeCompare(b.iata, "en") || carriesFreight(a) - carriesFreight(b));

	const taken = new Set<string>();
	const yields = ({ iata }: Entry) => Number(iata.endsWith("*"));
	const ranked = [...own, ...listed].sort((a, b) => yields(a) - yields(b));
	return ranked.flatMap(({ icao, country, name, ...entry }) => {
		const iata = entry.iata.slice(0, 2);
		const shared = iata !== "" && taken.has(iata);
		if (shared && taken.has(icao)) return [];
		taken.add(iata).add(icao);
		return [iata, icao, country, name, ...(shared ? ["shared"] : [])].join("|");
	});
}
