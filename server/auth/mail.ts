import { SECOND } from "@flight-planner/core/time/units";
import { fillSlots, type Language } from "@flight-planner/core/words/languages";
import { SIGN_IN_MAIL } from "@flight-planner/core/words/mail";
import { createTransport } from "nodemailer";

import { type Context, perServer } from "../context";
import { Refusal } from "../http/refusal";
import { CODE_LIFETIME_MIN } from "./codes";

const TIMEOUT_MS = 8 * SECOND;

const transport = perServer(({ config }) =>
	config.SMTP_URL
		? createTransport({
				url: config.SMTP_URL,
				connectionTimeout: TIMEOUT_MS,
				greetingTimeout: TIMEOUT_MS,
				socketTimeout: TIMEOUT_MS,
			})
		: null,
);

export async function mailCode(ctx: Context, to: string, code: string, language: Language): Promise<void> {
	const { subject, text } = SIGN_IN_MAIL[language];
	try {
		await transport(ctx)?.sendMail({
			from: ctx.config.MAIL_FROM,
			to: { name: "", address: to },
			subject,
			text: fillSlots(text, { code, minutes: CODE_LIFETIME_MIN }),
		});
	} catch (error) {
		// The mail server's own words may quote the address.
		ctx.log.error({ reason: (error as NodeJS.ErrnoException).code }, "Could not send a sign-in code");
		throw new Refusal(503, "mail_failed", "The code could not be sent. Try again in a moment.");
	}
	ctx.outbox?.addMail({ to, code });
}
