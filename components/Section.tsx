import type { ReactNode } from "react";

import { Column } from "./Flex";
import { Txt } from "./Txt";

/** A bold heading over a muted hint, and what belongs under them. */
export function Section({ title, hint, children }: { title: string; hint?: string; children?: ReactNode }) {
	return (
		<Column gap="md">
			<Column gap="hair">
				<Txt kind="heading" role="heading" aria-level={2}>
					{title}
				</Txt>
				{hint ? (
					<Txt kind="note" color="hint">
						{hint}
					</Txt>
				) : null}
			</Column>
			{children}
		</Column>
	);
}
