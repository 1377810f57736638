import { formatDate, formatZoned } from "@flight-planner/core/time/display";
import type { Instant } from "@flight-planner/core/time/units";
import { localDateOf } from "@flight-planner/core/time/zones";

import { Column, Row } from "@/components/Flex";
import { Txt } from "@/components/Txt";
import { useWords } from "@/hooks/useWords";

type Props = { zone: string; times: [label: string, at: Instant | null][]; muted?: boolean };

/** Labelled moments, one under the other, with their clock times lined up at the right. */
export function WindowTimes({ zone, times, muted }: Props) {
	const { timeStyle } = useWords();
	return (
		<Column gap="hair">
			{times.map(
				([label, at]) =>
					at && (
						<Row key={label} wrap spread gap="xs">
							<Txt kind="note" color={muted ? "hint" : "text"}>
								{`${label} ${formatDate(localDateOf(at, zone), timeStyle)} `.trimStart()}
							</Txt>
							<Txt kind="label" mono color={muted ? "hint" : "text"}>
								{formatZoned(at, zone, timeStyle)}
							</Txt>
						</Row>
					),
			)}
		</Column>
	);
}
