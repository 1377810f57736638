import { isLocalDate, type Instant, toInstant } from "@flight-planner/core/time/units";

import { quote, skip } from "../reader";

const member = (element: unknown, name: string): unknown =>
	typeof element === "object" && element !== null ? (element as Record<string, unknown>)[name] : undefined;

/** Every element at a path of names. */
export const all = (element: unknown, ...path: string[]): unknown[] =>
	path.reduce<unknown[]>((found, name) => found.flatMap((parent) => member(parent, name) ?? []), [element]);

export const attribute = (element: unknown, name: string): string => String(member(element, `@${name}`) ?? "");

export const isNil = (element: unknown): boolean => ["true", "1"].includes(attribute(element, "nil"));

function textOf(element: unknown): string | undefined {
	const text = typeof element === "string" ? element : member(element, "#text");
	return typeof text === "string" && text ? text : undefined;
}

export const texts = (elements: unknown[]): string[] => elements.flatMap((element) => textOf(element) ?? []);

/** The first text among the elements. Null where they only say nil, and undefined where they say nothing. */
export const valueOf = (elements: unknown[]): string | null | undefined =>
	texts(elements)[0] ?? (elements.some(isNil) ? null : undefined);

/** AIDX times are UTC, also where the zone is left off. */
export function instantOf(text: string): Instant {
	const [, date = "", zone] =
		/^((?:19|20)\d\d-\d\d-\d\d)T\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/.exec(text) ?? [];
	const ms = isLocalDate(date) ? Date.parse(zone ? text : `${text}Z`) : NaN;
	return Number.isNaN(ms) ? skip(`${quote(text)} is not a time such as 2027-07-17T03:40:00Z.`) : toInstant(ms);
}
