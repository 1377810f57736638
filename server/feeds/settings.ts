import { z } from "zod";

import { FORMAT_NAMES } from "./formats";
import { DATE_ORDERS } from "./reader";

/** What an upload and an entry of FEEDS_FILE both say about their file. */
export const sourceName = z
	.string()
	.regex(
		/^[\p{L}\p{N}][\p{L}\p{N} ._-]{0,79}$/u,
		"expected up to 80 letters, digits, spaces, dots, dashes or underscores",
	);
export const formatName = z.enum(FORMAT_NAMES).optional();
export const dateOrder = z.enum(DATE_ORDERS).optional();
