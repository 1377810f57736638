import { ListGroup, ListRow } from "@/components/List";
import { useWords } from "@/hooks/useWords";

const CREDITS = ["airports", "codes", "airlines", "countries", "places", "rules", "rides", "font"] as const;

/** The City of Chicago's terms ask for these words. */
const CHICAGO_NOTICE =
	"This site provides applications using data that has been modified for use from its original source, " +
	"www.cityofchicago.org, the official website of the City of Chicago. The City of Chicago makes no claims as to the " +
	"content, accuracy, timeliness, or completeness of the data provided at this site. The data provided at this site " +
	"is subject to change at any time. It is understood that the data provided at this site is being used at one's own risk.";

/** Whose data the app carries, and under which licence. */
export function DataCredits() {
	const { say } = useWords();
	return (
		<ListGroup label={say("credits.title")}>
			{CREDITS.map((name) => (
				<ListRow
					key={name}
					title={say(`credits.${name}`)}
					hint={say(`credits.${name}By`) + (name === "rides" ? ` ${CHICAGO_NOTICE}` : "")}
				/>
			))}
		</ListGroup>
	);
}
