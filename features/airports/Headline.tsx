import { Column, Row } from "@/components/Flex";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";

/** The top of an airport's or airline's page. */
export function Headline({ name, iata, icao }: { name: string; iata: string | null; icao: string | null }) {
	return (
		<Column gap="sm" grow>
			<Txt kind="title" role="heading" aria-level={2}>
				{name}
			</Txt>
			<Row wrap>
				{iata ? <Tag mono tone="accent" text={`IATA ${iata}`} /> : null}
				{icao ? <Tag mono text={`ICAO ${icao}`} /> : null}
			</Row>
		</Column>
	);
}
