import { isCalledOff } from "@flight-planner/core/flights/status";
import type { Flight } from "@flight-planner/core/flights/types";
import { formatClock, formatDate, formatDayShift, formatZoned, zoneLabel } from "@flight-planner/core/time/display";
import { minutesBetween, toMs } from "@flight-planner/core/time/units";
import { localDateOf, offsetMinutes } from "@flight-planner/core/time/zones";

import { Column } from "@/components/Flex";
import { Txt } from "@/components/Txt";

import { type BoardVoice, cityOf, codeOf } from "./wording";

type Props = { flight: Flight; end: "dep" | "arr"; voice: BoardVoice; stacked: boolean };

/** One end of a flight: its time there, and what the clock at the other end shows at that moment. */
export function FlightEnd({ flight, end, voice, stacked }: Props) {
	const { say, timeStyle, directory } = voice;
	const [here, there] =
		end === "dep" ? [flight.depAirportId, flight.arrAirportId] : [flight.arrAirportId, flight.depAirportId];
	const [scheduled, estimated, actual] =
		end === "dep" ? [flight.schedDep, flight.estDep, flight.actDep] : [flight.schedArr, flight.estArr, flight.actArr];
	const [zone = "UTC", otherZone = "UTC"] = [here, there].map((id) => directory.airport(id)?.timeZone);
	const latest = (isCalledOff(flight) ? null : (actual ?? estimated)) ?? scheduled;
	const moved = scheduled && latest ? Math.trunc(minutesBetween(scheduled, latest)) : 0;

	return (
		<Column grow={!stacked}>
			<Txt kind="eyebrow" color="hint">
				{say(`board.end.${end}`)}
			</Txt>
			<Txt kind="strong">
				{cityOf(directory, here)}{" "}
				<Txt kind="note" mono color="hint">
					{codeOf(directory, here)}
				</Txt>
			</Txt>
			{latest ? (
				<>
					<Txt kind="title" mono struck={isCalledOff(flight)} color={moved > 0 ? "late" : "text"}>
						{formatClock(latest, zone, timeStyle)}
						<Txt kind="note" color="hint">
							{` ${zoneLabel(latest, zone)} ${formatDayShift(flight.date, latest, zone)}`.trimEnd()}
						</Txt>
					</Txt>
					<Txt kind="note">{formatDate(localDateOf(latest, zone), timeStyle)}</Txt>
					{scheduled && moved !== 0 && (
						<Txt kind="note" color="hint">
							{say("board.wasDue", { time: formatZoned(scheduled, zone, timeStyle, flight.date) })}
						</Txt>
					)}
					{offsetMinutes(toMs(latest), zone) !== offsetMinutes(toMs(latest), otherZone) && (
						<Txt kind="note" color="hint">
							{say("board.timeThere", {
								time: formatZoned(latest, otherZone, timeStyle, flight.date),
								city: cityOf(directory, there),
							})}
						</Txt>
					)}
				</>
			) : (
				<Txt color="hint">{say("board.timeUnknown")}</Txt>
			)}
		</Column>
	);
}
