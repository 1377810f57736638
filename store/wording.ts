import type { TimeStyle } from "@flight-planner/core/time/display";
import { create } from "zustand";

import { englishPhrases, loadPhrases, type Say, speaker } from "@/i18n/phrases";
import { deviceLanguage, deviceUses24h } from "@/services/device-locale";

import { usePreferences } from "./preferences";

export type Wording = { say: Say; timeStyle: TimeStyle };

export const useWording = create<Wording>()(() => ({
	say: speaker(englishPhrases),
	timeStyle: { language: "en", use24h: true },
}));

function wanted(): TimeStyle {
	const { language, use24h } = usePreferences.getState();
	return { language: language ?? deviceLanguage(), use24h: use24h ?? deviceUses24h() };
}

const same = (a: TimeStyle, b: TimeStyle) => a.language === b.language && a.use24h === b.use24h;

/** Brings the wording in line with the preferences and the device. A language that cannot load leaves the last one. */
export async function applyWording(): Promise<void> {
	const timeStyle = wanted();
	if (same(timeStyle, useWording.getState().timeStyle)) return;
	const say = await loadPhrases[timeStyle.language]().then(speaker, () => useWording.getState().say);
	if (same(timeStyle, wanted())) useWording.setState({ say, timeStyle });
}
