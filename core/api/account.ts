import { z } from "zod";

import { CODE_LENGTH, EMAIL_PATTERN, MAX_NAME_LENGTH } from "../account/types";
import { checkinOffsets, instant, text } from "./fields";

const email = z.string().trim().toLowerCase().max(254).regex(EMAIL_PATTERN, "Expected an e-mail address");
const locale = z.string().regex(/^[a-z]{2,3}([-_][a-z\d]{2,8}){0,3}$/i, "Expected a locale such as de or es-MX");

export const codeRequest = z.object({ email, locale: locale.optional() });

export const codeCheck = z.object({
	email,
	code: z
		.string()
		.overwrite((code) => code.replace(/[\s-]/g, ""))
		.length(CODE_LENGTH),
	locale: locale.optional(),
	use24h: z.boolean().optional(),
});

export const settingsPatch = z
	.strictObject({
		...checkinOffsets,
		displayName: text(MAX_NAME_LENGTH),
		locale,
		notifyDelay: z.boolean(),
		notifyGate: z.boolean(),
		notifyCancel: z.boolean(),
		notifyTimers: z.boolean(),
		use24h: z.boolean(),
		reviewPromptShownAt: instant.nullable(),
	})
	.partial();
