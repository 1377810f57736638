import type { Flight } from "@flight-planner/core/flights/types";
import type { Windows } from "@flight-planner/core/trips/types";

import { Card } from "@/components/Card";
import { Column } from "@/components/Flex";
import { Txt } from "@/components/Txt";
import { useWords } from "@/hooks/useWords";

import { WindowTimes } from "./WindowTimes";
import { describeOrigin } from "./wording";

/** Both check-in windows, and where each came from. `zone` is the departure airport's. */
export function CheckinWindows({ windows, flight, zone }: { windows: Windows; flight: Flight; zone: string }) {
	const { say } = useWords();
	const { onlineOpen, onlineClose, airportOpen, airportClose } = windows.timers;
	const both = [
		["online", onlineOpen, onlineClose],
		["desk", airportOpen, airportClose],
	] as const;
	return (
		<Card>
			<Column gap="md">
				{both.map(([which, opens, closes]) => (
					<Column key={which} gap="hair">
						<Txt kind="strong">{say(`stage.${which}`)}</Txt>
						<WindowTimes
							zone={zone}
							times={[
								[say("stage.opens"), opens],
								[say("stage.closes"), closes],
							]}
						/>
						<Txt kind="note" color="hint">
							{describeOrigin(say, windows, flight, which)}
						</Txt>
					</Column>
				))}
			</Column>
		</Card>
	);
}
