import type { Country, Names } from "@flight-planner/core/reference/types";
import { LANGUAGES } from "@flight-planner/core/words/languages";
import { countries } from "countries-list";

import { SCHENGEN } from "./corrections/airports";

/** Units of account in ISO 4217 that nobody pays with. */
const FUND_CODES = ["BOV", "CHE", "CHW", "CLF", "COU", "MXV", "USN", "USS", "UYI", "UYW"];

/** Worked out here because Hermes has no `Intl.DisplayNames`. */
const namesOf = (type: "region" | "language", code: string): Names =>
	Object.fromEntries(
		LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type, style: "long" }).of(code) ?? code]),
	) as Names;

export const buildCountries = (): Country[] =>
	Object.entries(countries).map(([code, { name, currency, phone, languages }]) => ({
		code,
		names: { ...namesOf("region", code), en: name },
		currencies: currency.filter((unit) => !FUND_CODES.includes(unit)),
		callingCodes: phone,
		languages,
		schengen: SCHENGEN.includes(code),
	}));

export function buildLanguages(): Record<string, Names> {
	const codes = new Set(Object.values(countries).flatMap(({ languages }) => languages));
	return Object.fromEntries([...codes].sort().map((code) => [code, namesOf("language", code)]));
}
