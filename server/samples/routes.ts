import { airportCode, localDate } from "@flight-planner/core/api/fields";
import { z } from "zod";

import { requireNumber } from "../flights/search";
import type { Subject } from "../http/subject";
import { requireAirport } from "../reference/lookup";
import { scriptFlight, switchFeed } from "./controls";
import { type Change, MAX_DELAY_MIN } from "./progress";
import { restoreClock } from "./state";
import { sampleWorld } from "./world";

const MAX_EARLY_MIN = 60;
const target = z.object({ flight: z.string().max(40), date: localDate.optional(), from: airportCode.optional() });
const minutes = z.int().min(-MAX_EARLY_MIN).max(MAX_DELAY_MIN);
const gate = z.string().regex(/^[A-Za-z\d]{1,6}$/, "Expected up to six letters and digits, such as B12");

export const sampleRoutes: Subject = async (api, ctx) => {
	if (ctx.config.MODE !== "demo") return;
	await restoreClock(ctx);
	if (ctx.config.samples) void ctx.chores.run("sample world", sampleWorld);

	const control = <Body extends z.ZodType>(summary: string, body: Body) => ({
		config: { access: "operator" as const },
		schema: { summary, body },
	});
	const script = ({ flight, date, from }: z.output<typeof target>, change: Change) =>
		scriptFlight(ctx, { number: requireNumber(flight), date, from: from && requireAirport(from).id }, change);

	api.post("/operator/demo/delay", control("Delay a sample flight", target.extend({ minutes })), ({ body }) =>
		script(body, { type: "delay", minutes: body.minutes }),
	);
	api.post("/operator/demo/gate", control("Move a sample flight to a gate", target.extend({ gate })), ({ body }) =>
		script(body, { type: "gate", gate: body.gate.toUpperCase() }),
	);
	api.post("/operator/demo/cancel", control("Cancel a sample flight", target), ({ body }) =>
		script(body, { type: "cancel" }),
	);
	api.post(
		"/operator/demo/feed",
		control("Take the flight feed down, or bring it up", z.object({ state: z.enum(["down", "up"]) })),
		async ({ body }) => {
			await switchFeed(ctx, body.state);
			return body;
		},
	);
};
