import { ListGroup, ListRow } from "@/components/List";
import { useWords } from "@/hooks/useWords";

const CREDITS = ["airports", "codes", "airlines", "countries", "places", "rules", "rides", "font"] as const;

/** Whose data the app carries, and under which licence. */
export function DataCredits() {
	const { say } = useWords();
	return (
		<ListGroup label={say("credits.title")}>
			{CREDITS.map((name) => (
				<ListRow key={name} title={say(`credits.${name}`)} hint={say(`credits.${name}By`)} />
			))}
		</ListGroup>
	);
}
