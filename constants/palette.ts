const light = {
	page: "#ffffff",
	card: "#f2f6fa",
	raised: "#ffffff",
	border: "#d6e0e9",
	fieldBorder: "#7d8c9b",
	scrim: "#0a121c99",
	text: "#121a22",
	hint: "#526170",
	accent: "#0b66b8",
	onAccent: "#ffffff",
	good: "#17703a",
	late: "#8a4f00",
	bad: "#b3261e",
	hintWash: "#e4ebf2",
	accentWash: "#e4f1fd",
	goodWash: "#e2f4e8",
	lateWash: "#fdf0d8",
	badWash: "#fce9e7",
};

export type Palette = typeof light;

const dark: Palette = {
	page: "#0a121c",
	card: "#121e2b",
	raised: "#172535",
	border: "#283a4c",
	fieldBorder: "#62778c",
	scrim: "#000000b3",
	text: "#eef4f9",
	hint: "#9fb0c0",
	accent: "#78bfff",
	onAccent: "#06213a",
	good: "#6fd796",
	late: "#ffc661",
	bad: "#ff9b93",
	hintWash: "#1f2e3e",
	accentWash: "#112b44",
	goodWash: "#123122",
	lateWash: "#382a0e",
	badWash: "#3d1a19",
};

export const palettes = { light, dark };

/** A meaning with a text colour and a wash to set it on. */
export type Tone = "hint" | "accent" | "good" | "late" | "bad";

export const washOf = (palette: Palette, tone: Tone): string => palette[`${tone}Wash`];
