/* Postcodes that tell a district, in the cities where the code follows from the district. The lists are model-written. */
import { distanceKm } from "@flight-planner/core/reference/distance";

import { keyOf } from "../../server/travel/places/words";
import type { Source } from "./sources";

const CITY_KM = 25;
const FRENCH_CITIES: Record<string, number> = { Paris: 75000, Lyon: 69000, Marseille: 13000 };
const ROMAN = "I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX XXI XXII XXIII".split(" ");

const VIENNA = `Innere Stadt, Leopoldstadt, Landstraße, Wieden, Margareten, Mariahilf, Neubau, Josefstadt, Alsergrund,
	Favoriten, Simmering, Meidling, Hietzing, Penzing, Rudolfsheim-Fünfhaus, Ottakring, Hernals, Währing, Döbling,
	Brigittenau, Floridsdorf, Donaustadt, Liesing`;

const LONDON = `E1 Whitechapel, E2 Bethnal Green, E3 Bow, E4 Chingford, E6 East Ham, E8 Hackney, E9 Hackney, E10 Leyton,
	E11 Leytonstone, E13 Plaistow, E14 Poplar, E15 Stratford, E16 Canning Town, E17 Walthamstow,
	EC1 Clerkenwell, EC2 City of London, EC3 City of London, EC4 City of London, WC1 Bloomsbury, WC2 Covent Garden,
	N1 Islington, N3 Finchley, N4 Finsbury Park, N5 Highbury, N6 Highgate, N7 Holloway, N8 Crouch End, N9 Edmonton,
	N10 Muswell Hill, N13 Palmers Green, N14 Southgate, N16 Stoke Newington, N17 Tottenham, N19 Archway, N22 Wood Green,
	NW1 Camden Town, NW2 Cricklewood, NW3 Hampstead, NW4 Hendon, NW5 Kentish Town, NW6 Kilburn, NW8 St John's Wood,
	NW10 Willesden, NW11 Golders Green, SE1 Southwark, SE3 Blackheath, SE5 Camberwell, SE6 Catford, SE8 Deptford,
	SE9 Eltham, SE10 Greenwich, SE11 Kennington, SE13 Lewisham, SE15 Peckham, SE16 Rotherhithe, SE17 Walworth,
	SE18 Woolwich, SE19 Crystal Palace, SE21 Dulwich, SE26 Sydenham, SW1 City of Westminster, SW2 Brixton Hill,
	SW3 Chelsea, SW4 Clapham, SW5 Earl's Court, SW6 Fulham, SW7 Kensington, SW9 Brixton, SW10 Chelsea, SW11 Battersea,
	SW12 Balham, SW13 Barnes, SW14 Mortlake, SW15 Putney, SW16 Streatham, SW17 Tooting, SW18 Wandsworth, SW19 Wimbledon,
	W1 Mayfair, W2 Bayswater, W3 Acton, W4 Chiswick, W5 Ealing, W6 Hammersmith, W7 Hanwell, W8 Kensington,
	W9 Maida Vale, W11 Notting Hill, W12 Shepherds Bush, W13 West Ealing, W14 Kensington`;

/** The central codes are divided again by a letter: SW1A. */
const LETTERED = /^(E1|N1|NW1|SE1|SW1|W1|EC\d|WC\d)$/;

/** The city and number of a district named like "Paris 11 Popincourt" or "Budapest XI. kerület". */
export function numberedDistrict({ name, countryCode }: Source): { city: string; number: number } | null {
	const [city = "", numeral = ""] = name.split(/[ .]/);
	if (countryCode === "FR" && city in FRENCH_CITIES && /^\d\d$/.test(numeral)) return { city, number: Number(numeral) };
	return city === "Budapest" && ROMAN.includes(numeral) ? { city, number: ROMAN.indexOf(numeral) + 1 } : null;
}

function codesOfNumbered(place: Source): number[] {
	const { city = "", number = 0 } = numberedDistrict(place) ?? {};
	if (city === "Budapest") return Array.from({ length: 9 }, (_, last) => 1001 + number * 10 + last);
	const base = FRENCH_CITIES[city];
	return base ? [base + number, ...(base + number === 75016 ? [75116] : [])] : [];
}

/** A listed district that GeoNames lacks is left out, so that its postcode falls back on the city. */
export function postcodes(places: Source[], largest: (country: string, name: string) => Source): [string, Source][] {
	const districtsOf = (city: Source, listed: [code: string, name: string][]): [string, Source][] => {
		const around = places.filter((place) => distanceKm(place, city) < CITY_KM);
		return listed.flatMap(([code, name]) => {
			const district = around.find((place) => keyOf(place.name) === keyOf(name));
			return district ? [[code, district]] : [];
		});
	};
	const vienna = VIENNA.split(/,\s+/).map((name, at): [string, string] => [String(1010 + at * 10), name]);
	const london = LONDON.split(/,\s+/).flatMap((item) => {
		const [code = "", ...name] = item.split(" ");
		const letters = LETTERED.test(code) ? ["", ..."ABCDEFGHJKMNPRSTUVWXY"] : [""];
		return letters.map((letter): [string, string] => [code + letter, name.join(" ")]);
	});
	return [
		...places.flatMap((place) => codesOfNumbered(place).map((code): [string, Source] => [String(code), place])),
		...districtsOf(largest("AT", "Vienna"), vienna),
		...districtsOf(largest("GB", "London"), london),
	];
}
