import { fillSlots, type Language, type Slots } from "@flight-planner/core/words/languages";

import { en } from "./locales/en";

export type PhraseId = keyof typeof en;
export type Phrasebook = Record<PhraseId, string>;
export type Say = (id: PhraseId, slots?: Slots) => string;

export const englishPhrases: Phrasebook = en;

/** Other languages load when first chosen, which keeps them out of the first screen on the web. */
export const loadPhrases: Record<Language, () => Promise<Phrasebook>> = {
	en: async () => en,
	de: async () => (await import("./locales/de")).de,
	es: async () => (await import("./locales/es")).es,
};

export const speaker =
	(phrases: Phrasebook): Say =>
	(id, slots) =>
		fillSlots(phrases[id], slots);

const isPhraseId = (id: string): id is PhraseId => id in en;

/** A refusal in the user's language where its code has a `refusal.` phrase, and otherwise in the server's words. */
export function explain(say: Say, { code, message }: { code: string; message: string }): string {
	const id = `refusal.${code}`;
	return isPhraseId(id) ? say(id) : message;
}
