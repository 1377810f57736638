import type { Airport } from "@flight-planner/core/reference/types";
import { useState } from "react";

import { Button } from "@/components/Button";
import { ListGroup, ListRow } from "@/components/List";
import { Section } from "@/components/Section";
import { useWords } from "@/hooks/useWords";
import type { Home } from "@/store/homes";

import { HomeSearch } from "./HomeSearch";
import { describeHome } from "./words";

type Props = {
	airport: Airport;
	home: Home | null;
	/** Typed, and not yet found. */
	address: string;
	onType: (address: string) => void;
	onPick: (home: Home) => void;
};

export function HomeSection({ home, onPick, ...search }: Props) {
	const { say } = useWords();
	const [changing, setChanging] = useState(false);
	const close = () => {
		setChanging(false);
		search.onType("");
	};

	if (home && !changing) {
		return (
			<ListGroup label={say("planner.from")}>
				<ListRow icon="home-outline" {...describeHome(say, home, search.airport)} onPress={() => setChanging(true)} />
			</ListGroup>
		);
	}
	return (
		<Section title={say("planner.where")} hint={say("planner.whereHint")}>
			<HomeSearch
				{...search}
				onPick={(picked) => {
					close();
					onPick(picked);
				}}
			/>
			{home && <Button kind="quiet" label={say("common.cancel")} onPress={close} />}
		</Section>
	);
}
