import { router, useLocalSearchParams } from "expo-router";

import { AirportRow } from "@/components/AirportRow";
import { ListGroup, ListRow } from "@/components/List";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useDirectory } from "@/hooks/useDirectory";
import { useWords } from "@/hooks/useWords";

import { Unlisted } from "./Unlisted";

const MAIN_AIRPORTS = 8;

export function CountryScreen() {
	const { say, timeStyle } = useWords();
	const { code } = useLocalSearchParams<{ code: string }>();
	const directory = useDirectory();
	const country = directory?.country(code);
	if (!directory || !country) return <Unlisted loading={!directory} />;

	const { language } = timeStyle;
	const airports = directory.busiestAirports(MAIN_AIRPORTS, country.code);
	const list = (items: string[]) => items.join(", ") || say("country.none");
	return (
		<Screen title={say("airport.country")}>
			<Txt kind="title" role="heading" aria-level={2}>
				{country.names[language]}
			</Txt>
			<ListGroup>
				<ListRow icon="cash-outline" title={list(country.currencies)} hint={say("country.currency")} />
				<ListRow
					icon="call-outline"
					title={list(country.callingCodes.map((calling) => `+${calling}`))}
					hint={say("country.callingCode")}
				/>
				<ListRow
					icon="language-outline"
					title={list(country.languages.map((spoken) => directory.languageName(spoken, language)))}
					hint={say("country.languages")}
				/>
				<ListRow icon="globe-outline" title={say(country.schengen ? "country.schengen" : "country.notSchengen")} />
			</ListGroup>
			{airports.length > 0 && (
				<ListGroup label={say("country.airports")}>
					{airports.map((airport) => (
						<AirportRow
							key={airport.id}
							airport={airport}
							onPress={() => router.push({ pathname: "/airport/[code]", params: { code: airport.id } })}
						/>
					))}
				</ListGroup>
			)}
		</Screen>
	);
}
