/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i" };

/** Text as search compares it: small letters without accents or apostrophes, one space between words. */
export const fold = (text: string): string =>
	text
		.toLowerCase()
		.normalize("NFKD")
		.replace(/[\u0300-\u036f'`‘’ʻʼ]/g, "")
		.replace(/[ßæœøłđðþı]/g, (letter) => PLAIN[letter] ?? letter)
		.replace(/[^a-z\d]+/g, " ")
		.trim();
