/*
 * The world's towns and districts: one line for each spelling, sorted, as scripts/places/build.ts writes them.
 * They are searched where they lie in one buffer, so that there is no index to build while requests wait.
 */
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliDecompress } from "node:zlib";

import type { Position } from "@flight-planner/core/reference/types";

import { packagePath } from "../../paths";

export const GAZETTEER_FILE = "server/travel/data/places.tsv.br";

/** How a key names its place: in full, by the first part of its name, or by postcode. */
export type Naming = "name" | "short" | "postcode";

export type Settlement = Position & {
	name: string;
	countryCode: string;
	region: string;
	/** As written in addresses, in the countries that do so: "TX". */
	regionCode: string;
	/** 0 where it is not known. */
	population: number;
	district: boolean;
};

export type Entry = Settlement & { naming: Naming };
export type Gazetteer = (key: string) => Entry[];

const NEWLINE = 10;

export function lineOf(key: string, entry: Entry): string {
	const { naming, district, countryCode, region, regionCode, name, lat, lon, population } = entry;
	const numbers = [lat.toFixed(3), lon.toFixed(3), Number(population.toPrecision(2))];
	return [key, name, naming, Number(district), countryCode, region, regionCode, ...numbers].join("\t");
}

function entryOf(line: string): Entry {
	const [, name = "", naming, district, countryCode = "", region = "", regionCode = "", lat, lon, population] =
		line.split("\t");
	const numbers = { lat: Number(lat), lon: Number(lon), population: Number(population) };
	return { name, naming: naming as Naming, district: district === "1", countryCode, region, regionCode, ...numbers };
}

/** `lines` are in byte order, and each ends in a newline. */
export function gazetteerOf(lines: Buffer): Gazetteer {
	const endOf = (at: number) => lines.indexOf(NEWLINE, at);
	return (key) => {
		const wanted = Buffer.from(`${key}\t`);
		const compareAt = (at: number) => wanted.compare(lines, at, Math.min(at + wanted.length, lines.length));
		let low = 0;
		for (let high = lines.length; low < high;) {
			const middle = (low + high) >>> 1;
			const start = middle === 0 ? 0 : lines.lastIndexOf(NEWLINE, middle - 1) + 1;
			if (compareAt(start) > 0) low = endOf(start) + 1;
			else high = start;
		}
		const entries: Entry[] = [];
		for (let at = low; at < lines.length && compareAt(at) === 0; at = endOf(at) + 1) {
			entries.push(entryOf(lines.toString("utf8", at, endOf(at))));
		}
		return entries;
	};
}

let loading: Promise<Gazetteer> | undefined;

/** Reads the file on first use, off the main thread. A failed read is tried again by the next caller. */
export function loadGazetteer(): Promise<Gazetteer> {
	loading ??= readFile(packagePath(GAZETTEER_FILE))
		.then((packed) => promisify(brotliDecompress)(packed, { chunkSize: 1 << 20 }))
		.then(gazetteerOf, (error: unknown) => {
			loading = undefined;
			throw error;
		});
	return loading;
}
