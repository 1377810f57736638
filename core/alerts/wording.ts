import { displayNumber } from "../flights/numbers";
import { formatDate, formatZoned, type TimeStyle } from "../time/display";
import { type Instant, minutesBetween, toMs } from "../time/units";
import { localDateOf, offsetMinutes } from "../time/zones";
import { effectiveDep } from "../trips/leaving";
import type { Trip } from "../trips/types";
import { ALERT_PHRASES, type AlertPhrase } from "../words/alerts";
import { fillSlots, type Slots } from "../words/languages";
import type { News } from "./news";

/** Puts one trip's times and phrases as one person reads them. */
function voiceFor({ flight, depAirport, arrAirport, leavePlan }: Trip, style: TimeStyle) {
	const zone = depAirport.timeZone;
	const say = (phrase: AlertPhrase, slots?: Slots) => fillSlots(ALERT_PHRASES[style.language][phrase], slots);
	const time = (at: Instant, where = zone) => formatZoned(at, where, style, flight.date);
	const dayOf = (at: Instant) => localDateOf(at, zone);
	return {
		say,
		time,
		dayOf,
		arrivalTime: (at: Instant) => time(at, arrAirport.timeZone),
		dated: (at: Instant) => `${formatDate(dayOf(at), style)}, ${formatZoned(at, zone, style)}`,
		leaveTime(at: Instant) {
			const home = leavePlan?.homeTimeZone ?? zone;
			const sameClock = offsetMinutes(toMs(at), home) === offsetMinutes(toMs(at), zone);
			return sameClock ? time(at) : say("atHome", { time: time(at), home: time(at, home) });
		},
		span(length: number) {
			const minutes = Math.abs(length);
			return minutes < 60
				? say("minutes", { minutes })
				: say("hours", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
		},
	};
}

type Sentence = { title?: AlertPhrase; text: AlertPhrase; slots?: Slots };

function sentenceOf(news: News, trip: Trip, voice: ReturnType<typeof voiceFor>, now: Instant): Sentence {
	const { flight, leavePlan } = trip;
	const { time, dated, dayOf, arrivalTime, leaveTime, span } = voice;
	switch (news.about) {
		case "cancelled":
		case "withdrawn":
		case "reinstated":
			return { title: `${news.about}.title`, text: news.about, slots: { time: dated(flight.schedDep) } };
		case "diverted": {
			const slots = { from: flight.arrAirportId, to: flight.divertedTo ?? "" };
			return { title: "diverted.title", text: slots.to ? "diverted.to" : "diverted", slots };
		}
		case "leaveNow":
			return { title: "leaveNow.title", text: "leaveNow", slots: { time: time(effectiveDep(trip)) } };
		case "retimed": {
			const from = dayOf(news.from) === dayOf(news.to) ? time(news.from) : dated(news.from);
			return { title: "retimed.title", text: "retimed", slots: { from, to: dated(news.to) } };
		}
		case "details":
			return { title: "details.title", text: "details", slots: { from: news.from ?? "", to: news.to } };
		case "arrival": {
			const slots = { from: news.from ? arrivalTime(news.from) : "", to: arrivalTime(news.to) };
			return { title: "arrival.title", text: news.from ? "arrival" : "arrival.first", slots };
		}
		case "estimate": {
			const late = Math.trunc(minutesBetween(flight.schedDep, news.to));
			const text = late > 0 ? "late" : late < 0 ? "early" : "onTime";
			const title = late > 0 && news.to < news.from ? "lessLate.title" : (`${text}.title` as const);
			return { title, text, slots: { from: time(news.from), to: time(news.to), span: span(late) } };
		}
		case "gate":
		case "terminal": {
			const text = news.from ? news.about : (`${news.about}.first` as const);
			return { title: `${text}.title`, text, slots: { from: news.from ?? "", to: news.to } };
		}
		case "leave": {
			// Where the desk comes first, "Leave home at" would be the wrong advice.
			const text = news.to > now && !leavePlan?.deskFirst ? "leave" : "leave.moved";
			return { title: "leave.title", text, slots: { from: time(news.from), to: leaveTime(news.to) } };
		}
		case "desk": {
			const slots = { time: time(trip.timers.airportClose), to: leavePlan ? leaveTime(leavePlan.deskLeaveBy) : "" };
			return { text: leavePlan ? "desk.leaveBy" : "desk", slots };
		}
		case "checkin_open":
			return { title: "checkin_open.title", text: "checkin_open" };
		case "boarding":
			return {
				title: "boarding.title",
				text: flight.gate ? "boarding.at" : "boarding",
				slots: { to: flight.gate ?? "" },
			};
		case "departed":
		case "landed": {
			const at =
				news.about === "departed" ? flight.actDep && time(flight.actDep) : flight.actArr && arrivalTime(flight.actArr);
			return { title: `${news.about}.title`, text: at ? `${news.about}.at` : news.about, slots: { time: at ?? "" } };
		}
	}
}

/** The alert for some news, which must come weightiest first. */
export function wordAlert(news: News[], trip: Trip, style: TimeStyle, now: Instant): { title: string; body: string } {
	const voice = voiceFor(trip, style);
	const { say } = voice;
	const sentences = news.map((piece) => sentenceOf(piece, trip, voice, now));
	const number = displayNumber(trip.flight);
	const name = say(number ? "flight" : "unnumbered", { number, city: trip.arrAirport.city });
	const [lead] = sentences;
	const headline = lead?.title ? `: ${say(lead.title, lead.slots)}` : "";
	return {
		title: `${trip.flight.sample ? `${say("sample")} · ` : ""}${name}${headline}`,
		body: sentences.map(({ text, slots }) => say(text, slots)).join(" "),
	};
}
