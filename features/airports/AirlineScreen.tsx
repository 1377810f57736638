import { type CheckinRule, OFFSET_NAMES, type OffsetName } from "@flight-planner/core/reference/types";
import { useLocalSearchParams } from "expo-router";

import { Banner } from "@/components/Banner";
import { Row } from "@/components/Flex";
import { ListGroup, ListRow } from "@/components/List";
import { Screen } from "@/components/Screen";
import { useDirectory } from "@/hooks/useDirectory";
import { useWords } from "@/hooks/useWords";
import type { Say } from "@/i18n/phrases";

import { CountryRow } from "./CountryRow";
import { Headline } from "./Headline";
import { Unlisted } from "./Unlisted";

export function AirlineScreen() {
	const { say } = useWords();
	const { code } = useLocalSearchParams<{ code: string }>();
	const directory = useDirectory();
	const airline = directory?.airline(code);
	if (!directory || !airline) return <Unlisted loading={!directory} />;
	return (
		<Screen title={say("airline.title")}>
			<Row>
				<Headline {...airline} />
			</Row>
			{airline.countryCode ? (
				<ListGroup>
					<CountryRow code={airline.countryCode} directory={directory} />
				</ListGroup>
			) : null}
			{airline.checkin && (
				<>
					<CheckinTimes label={say("airline.international")} rule={airline.checkin.international} />
					<CheckinTimes label={say("airline.domestic")} rule={airline.checkin.domestic} />
				</>
			)}
			<Banner text={say(airline.checkin ? "airline.confirm" : "airline.noRules")} />
		</Screen>
	);
}

function leadTime(say: Say, name: OffsetName, value: number): string {
	const minutes = name.startsWith("online") ? value * 60 : value;
	if (minutes > 72 * 60 && minutes % (24 * 60) === 0) return say("airline.daysBefore", { count: minutes / (24 * 60) });
	if (minutes >= 120 && minutes % 60 === 0) return say("airline.hoursBefore", { count: minutes / 60 });
	return say("airline.minutesBefore", { count: Math.round(minutes) });
}

function CheckinTimes({ label, rule }: { label: string; rule: CheckinRule }) {
	const { say } = useWords();
	return (
		<ListGroup label={label}>
			{OFFSET_NAMES.map((name) => {
				const value = rule[name];
				const when = value === null ? say("airline.notKnown") : leadTime(say, name, value);
				return (
					<ListRow
						key={name}
						title={say(`airline.${name}`)}
						hint={when + (rule.unverified.includes(name) ? ` · ${say("airline.typical")}` : "")}
					/>
				);
			})}
		</ListGroup>
	);
}
