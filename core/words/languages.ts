export const LANGUAGES = ["en", "de", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The language we speak to someone whose device or account has this locale, such as "de-AT". */
export const languageOf = (locale: string | null | undefined): Language =>
	LANGUAGES.find((language) => language === locale?.slice(0, 2).toLowerCase()) ?? "en";

export type Slots = Record<string, string | number>;

/** Fills each `{name}` in a phrase. Values go in as they are, so users' text is never read as a slot. */
export const fillSlots = (phrase: string, slots: Slots = {}): string =>
	phrase.replace(/\{(\w+)\}/g, (slot, name: string) => String(slots[name] ?? slot));
