import { XMLParser } from "fast-xml-parser";

import { LIMITS } from "./limits";
import { brokenFile } from "./reader";

const parser = new XMLParser({
	ignoreAttributes: false,
	attributeNamePrefix: "@",
	removeNSPrefix: true,
	parseTagValue: false,
	ignoreDeclaration: true,
	htmlEntities: true,
	captureMetaData: true,
	maxNestedTags: LIMITS.nesting,
});
const METADATA = XMLParser.getMetaDataSymbol() as unknown as symbol;

/** Elements by name without their prefixes, attributes as `@name`, and text beside attributes as `#text`. */
export function parseXml(text: string): unknown {
	// Entities are declared only there, so this also shuts out entity bombs and references to files.
	if (/<!DOCTYPE/i.test(text)) throw brokenFile("The XML has a DOCTYPE, which is not accepted.");
	try {
		return parser.parse(text, true);
	} catch (error) {
		throw brokenFile(`The XML is broken. ${(error as Error).message.slice(0, 200)}`);
	}
}

/** Where in the text an element starts. */
export const offsetOf = (element: unknown): number =>
	(element as Record<symbol, { startIndex?: number } | undefined> | undefined)?.[METADATA]?.startIndex ?? 0;
