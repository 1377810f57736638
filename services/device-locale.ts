import { type Language, languageOf } from "@flight-planner/core/words/languages";
import { getCalendars, getLocales } from "expo-localization";

export const deviceLanguage = (): Language => languageOf(getLocales()[0]?.languageTag);

export const deviceZone = (): string => getCalendars()[0]?.timeZone ?? "UTC";

/** A browser does not tell its clock setting, so there the locale's habit decides. */
export const deviceUses24h = (): boolean =>
	getCalendars()[0]?.uses24hourClock ??
	!new Intl.DateTimeFormat(getLocales()[0]?.languageTag, { hour: "numeric" }).resolvedOptions().hour12;
