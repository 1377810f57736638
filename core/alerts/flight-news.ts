import { displayNumber } from "../flights/numbers";
import { DELAY_THRESHOLD_MIN, hasLeft } from "../flights/status";
import type { TimedFlight } from "../flights/types";
import { type Instant, minutesBetween } from "../time/units";
import { type News, STAGES } from "./news";
import { type Standing, isOff, stateOf } from "./snapshot";
import { routeOf, ticketOf, type Told } from "./told";

const progress = (state: Standing): number => STAGES.findIndex((stage) => stage === state);

function stateNews(flight: TimedFlight, state: Standing, told: Told): News[] {
	const news: News[] = isOff(told.state) ? [{ about: "reinstated" }] : [];
	const diverted = flight.divertedTo
		? flight.divertedTo !== told.divertedTo
		: state === "diverted" && told.state !== "diverted";
	if (diverted) news.push({ about: "diverted" });
	const stage = STAGES[progress(state)];
	if (stage && progress(state) > progress(told.state)) news.push({ about: stage });
	return news;
}

/** What the editor of a manual flight changed, or how the feed's flight differs from the one it replaced. */
function ticketNews(flight: TimedFlight, { route, ticket }: Told): News[] {
	const news: News[] = [];
	const from = `${ticket?.number ?? ""} ${route}`.trim();
	const to = `${ticket ? displayNumber(flight) : ""} ${routeOf(flight)}`.trim();
	if (from !== to) news.push({ about: "details", from, to });
	if (ticket && flight.schedArr && flight.schedArr !== ticket.schedArr) {
		news.push({ about: "arrival", from: ticket.schedArr, to: flight.schedArr });
	}
	return news;
}

function isWorthTelling(schedDep: Instant, known: Instant, estimate: Instant): boolean {
	const early = (at: Instant) => minutesBetween(at, schedDep) >= DELAY_THRESHOLD_MIN;
	return Math.abs(minutesBetween(known, estimate)) >= DELAY_THRESHOLD_MIN || (early(estimate) && !early(known));
}

/** How a flight differs from what a traveller was told, as far as is worth an alert, and what they know after it. */
export function flightNews(flight: TimedFlight, before: Told): { news: News[]; told: Told } {
	const state =
		flight.phase === "unknown" && !flight.withdrawn && !isOff(before.state) ? before.state : stateOf(flight);
	// Nothing else matters while there is no flight. What changes meanwhile is told if it is reinstated.
	if (isOff(state)) return { news: state === before.state ? [] : [{ about: state }], told: { ...before, state } };

	const news = stateNews(flight, state, before);
	const told = { ...before, state, divertedTo: flight.divertedTo ?? before.divertedTo };
	if (hasLeft(flight)) {
		// A gate change found in the poll that first says "departed" was made before it, and is still told.
		const justLeft = news.some(({ about }) => about === "departed");
		if (justLeft && flight.gate && before.gate && flight.gate !== before.gate) {
			news.push({ about: "gate", from: before.gate, to: flight.gate });
			told.gate = flight.gate;
		}
		return { news, told };
	}

	news.push(...ticketNews(flight, before));
	told.route = routeOf(flight);
	told.ticket = ticketOf(flight);

	const { schedDep } = flight;
	if (schedDep !== before.schedDep) {
		news.push({ about: "retimed", from: before.schedDep, to: schedDep });
		told.schedDep = told.estimate = schedDep;
	}
	const estimate = flight.estDep ?? schedDep;
	if (isWorthTelling(schedDep, told.estimate, estimate)) {
		news.push({ about: "estimate", from: told.estimate, to: estimate });
		told.estimate = estimate;
	}
	for (const about of ["gate", "terminal"] as const) {
		const to = flight[about];
		if (to && to !== before[about]) news.push({ about, from: before[about], to });
		told[about] = to ?? before[about];
	}
	return { news, told };
}
