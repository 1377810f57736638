import type { Directory } from "@flight-planner/core/reference/types";
import { router } from "expo-router";

import { ListRow } from "@/components/List";
import { useWords } from "@/hooks/useWords";

export function CountryRow({ code, directory }: { code: string; directory: Directory }) {
	const { say, timeStyle } = useWords();
	return (
		<ListRow
			icon="flag-outline"
			title={directory.countryName(code, timeStyle.language)}
			hint={say("airport.country")}
			onPress={() => router.push({ pathname: "/country/[code]", params: { code } })}
		/>
	);
}
