/* Reads the shape of a typed address: which runs of its words could name a place, and which name a street. */
import { wordsOf } from "./words";

const set = (words: string) => new Set(words.trim().split(/\s+/));

/** "Rue de Lyon". */
const BEFORE_A_STREET = set(`
	rue avenue av ave boulevard bd blvd bvd quai allee chemin impasse route cours place faubourg passage
	via viale corso piazza piazzale largo vicolo strada str calle c cl avenida avda paseo plaza camino carretera ctra ronda
	carrera cra glorieta carrer avinguda passeig placa rambla rua travessa praca estrada rodovia alameda
	ul ulica ulitsa al aleja aleje pl plac os osiedle nam namesti trg bulevar bulevardul calea soseaua odos leoforos jalan jl
	ул улица проспект пр вул вулиця οδος λεωφορος`);
/** "Oxford Street". */
const AFTER_A_STREET = set(`
	street st road rd avenue ave av lane ln drive dr way close court ct crescent place pl square sq terrace gardens grove
	boulevard blvd highway hwy parkway pkwy row mews walk circle trail house building cottage apartments tower
	strasse str weg platz allee gasse damm ring ufer chaussee straat laan plein gata gatan gate gade vei veien vej vagen
	utca ut u ter korut cad cd caddesi sok sk sokak sokagi bulvari marg улица шоссе 路 街 道 通`);
const JOINING = set("de del della delle dei di du des d da do dos das la le les los las el");
const LONGEST_NAME = 7;

/** A run of words within one part of an address. Commas and line breaks end a part. */
export type Phrase = {
	key: string;
	start: number;
	end: number;
	/** It is all that its part holds, numbers aside. */
	whole: boolean;
	afterPostcode: boolean;
	/** It stands where a street's name would, though no word says so: "Alcalá 45, Madrid". */
	streetLike: boolean;
};

export type Address = { words: string[]; phrases: Phrase[] };

const hasDigit = (word: string) => /\d/.test(word);
const isHouseNumber = (word = "") => /^\d{1,3}[a-z]?$/.test(word);
const isStreetWord = (word: string) => BEFORE_A_STREET.has(word) || AFTER_A_STREET.has(word);

/** "Avenue" opens a French street's name, but ends an English one when a name stands before it: "5 Park Avenue". */
function opensStreet(part: string[], at: number): boolean {
	const [word = "", previous] = [part[at], part[at - 1]];
	const followsName = previous !== undefined && !isHouseNumber(previous) && !["bis", "ter"].includes(previous);
	return BEFORE_A_STREET.has(word) && !(AFTER_A_STREET.has(word) && followsName);
}

function phraseIn(part: string[], from: number, to: number, lastPart: boolean): Omit<Phrase, "start" | "end"> | null {
	const before = part.slice(0, from);
	const own = part.slice(from, to);
	const after = part.slice(to);
	const whole = [...before, ...after].every(hasDigit);
	const isPostcode = own.every(hasDigit);
	const leadIn = before.findLastIndex((word) => !JOINING.has(word));
	const named = opensStreet(part, leadIn) || AFTER_A_STREET.has(after[0] ?? "");
	if (!isPostcode && (named || (!whole && own.every((word) => isStreetWord(word) || JOINING.has(word))))) return null;

	const afterPostcode = /^\d{4,6}$/.test(before.at(-1) ?? "") || /^\d\d \d{3}$/.test(before.slice(-2).join(" "));
	const numbered = isHouseNumber(before.at(-1)) || isHouseNumber(after[0]);
	const inStreet = part.some(
		(word, at) => (at < from && opensStreet(part, at)) || (at >= to && AFTER_A_STREET.has(word)),
	);
	const goesOn = !lastPart || after.some((word) => !hasDigit(word));
	const afterNumberOnly = before.length === 1 && isHouseNumber(before[0]);
	const streetLike = !afterPostcode && (afterNumberOnly || (goesOn && (numbered || inStreet)));
	return { key: own.join(" "), whole, afterPostcode, streetLike };
}

export function readAddress(text: string): Address {
	const parts = text
		.split(/[,;\n，、()]/)
		.map(wordsOf)
		.filter((part) => part.length > 0);
	const phrases: Phrase[] = [];
	let offset = 0;
	for (const part of parts) {
		for (let from = 0; from < part.length; from++) {
			for (let to = from + 1; to <= Math.min(part.length, from + LONGEST_NAME); to++) {
				const phrase = phraseIn(part, from, to, part === parts.at(-1));
				if (phrase) phrases.push({ ...phrase, start: offset + from, end: offset + to });
			}
		}
		offset += part.length;
	}
	return { words: parts.flat(), phrases };
}
