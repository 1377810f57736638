import { englishPhrases, loadPhrases, speaker } from "./phrases";

const slotsByPhrase = (phrases) =>
	Object.fromEntries(Object.entries(phrases).map(([id, phrase]) => [id, phrase.match(/\{\w+\}/g)?.sort()]));

test.each(["de", "es"])("%s has every English phrase, with the same slots", async (language) => {
	expect(slotsByPhrase(await loadPhrases[language]())).toEqual(slotsByPhrase(englishPhrases));
});

test("a name that looks like a slot stays as it is", () => {
	expect(speaker(englishPhrases)("group.remove", { name: "{name} $&" })).toBe("Remove {name} $&");
});
