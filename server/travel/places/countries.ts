import { keyOf } from "./words";

const EVERYDAY_NAMES: Record<string, string[]> = {
	US: ["usa", "us"],
	GB: ["uk", "great britain"],
	AE: ["uae"],
	CZ: ["czech republic"],
	NL: ["holland"],
	TR: ["turkey"],
};

const known = new Map<string, string[]>();

/** A country's names in English, German, Spanish and its own main language, as keys. */
export function countryKeys(code: string): string[] {
	let keys = known.get(code);
	if (!keys) {
		const own = new Intl.Locale("und", { region: code }).maximize().language;
		const names = ["en", "de", "es", own].map((language) =>
			new Intl.DisplayNames(language, { type: "region" }).of(code),
		);
		keys = [...names.map((name) => keyOf(name ?? "")), ...(EVERYDAY_NAMES[code] ?? [])];
		known.set(code, keys);
	}
	return keys;
}
