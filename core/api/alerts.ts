import { z } from "zod";

import { id, instant, text } from "./fields";

export const pushRegistration = z.object({ token: text(4096).min(1), platform: z.enum(["ios", "android", "web"]) });

/** Marks the alerts up to and including this moment as read. */
export const alertsRead = z.object({ upTo: instant });

/** The leave reminders that the phone has scheduled. */
export const remindersConfirmed = z.object({ reminders: z.array(z.object({ tripId: id, at: instant })).max(64) });
