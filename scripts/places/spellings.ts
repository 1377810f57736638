import type { Naming } from "../../server/travel/places/gazetteer";
import { keyOf } from "../../server/travel/places/words";

const WITHOUT_MARKS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", å: "aa", ø: "oe" };
/** What follows one of these is often left off: Frankfurt (am Main), Newcastle (upon Tyne). */
const QUALIFIER = / (am|an der|im|in|bei|ob der|vor der|upon|on|under|sur|sous|en|de|del|di|do|da|nad|aan den?) .*/;
const MIN_SHORT_LENGTH = 4;

/** The keys under which people may type a place with these names. */
export function spellingsOf(names: string[]): Map<string, Naming> {
	const parts = names.flatMap((name) => [name, ...name.split(" / ")]);
	const full = parts
		.flatMap((name) => [name, name.toLowerCase().replace(/[äöüåø]/g, (letter) => WITHOUT_MARKS[letter] ?? letter)])
		.flatMap((name) => [keyOf(name), keyOf(name.replace(/['’]/g, " "))])
		.flatMap((key) => [key, key.replace(/^(the|city of) /, "")]);
	const short = parts
		.map((name) => keyOf(name.replace(/\s*[(,].*/, "")))
		.flatMap((key) => [key, key.replace(QUALIFIER, ""), key.replace(/ (city|town|ku|shi)$/, "")])
		.filter((key) => key.length >= MIN_SHORT_LENGTH);
	// A key without a letter would match house numbers.
	const named = (keys: string[], naming: Naming) =>
		keys.filter((key) => /\p{L}/u.test(key)).map((key) => [key, naming] as const);
	return new Map([...named(short, "short"), ...named(full, "name")]);
}
