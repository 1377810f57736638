import { z } from "zod";

import { inviteCodeIn, MAX_MESSAGE_LENGTH } from "../groups/types";
import { id, text } from "./fields";

export const newGroup = z.object({ tripId: id });
export const invite = z.object({ code: text(400).overwrite(inviteCodeIn) });
export const memberParams = z.object({ id, userId: id });
export const messagesQuery = z.object({ after: z.coerce.number().pipe(z.int32().min(0)).default(0) });
export const chatSend = z.object({
	channelId: id,
	text: text(MAX_MESSAGE_LENGTH).min(1),
	clientId: text(64).min(1).optional(),
});
