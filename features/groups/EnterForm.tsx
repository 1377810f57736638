import { MAX_NAME_LENGTH } from "@flight-planner/core/account/types";
import type { Group } from "@flight-planner/core/groups/types";
import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Column } from "@/components/Flex";
import { useAction } from "@/hooks/useAction";
import { useWords } from "@/hooks/useWords";
import { keepGroup } from "@/store/groups";
import { submit, sync } from "@/store/sync";
import { useTripView } from "@/store/trips";

type Props = { action: string; enter: () => Promise<Group>; onEntered?: (group: Group) => void };

/** Asks for the name that companions will see, then creates or joins the group. */
export function EnterForm({ action, enter, onEntered }: Props) {
	const { say } = useWords();
	const { run, busy, error } = useAction();
	const savedName = useTripView(({ settings }) => settings.displayName);
	const [typedName, setTypedName] = useState<string>();
	const [missing, setMissing] = useState(false);
	const name = typedName ?? savedName;

	const go = () => {
		const displayName = name.trim();
		setMissing(!displayName);
		if (!displayName) return;
		void run(async () => {
			if (displayName !== savedName) submit({ kind: "settings", patch: { displayName } });
			// The name, and perhaps the trip itself, may still be in the queue.
			await sync();
			const group = await enter();
			keepGroup(group);
			await sync();
			onEntered?.(group);
		});
	};

	return (
		<Column gap="lg">
			<Field
				label={say("group.yourName")}
				hint={say("group.yourNameHint")}
				error={missing ? say("group.nameMissing") : undefined}
				value={name}
				onChangeText={setTypedName}
				onSubmitEditing={go}
				maxLength={MAX_NAME_LENGTH}
				autoComplete="given-name"
			/>
			{error && <Banner tone="bad" text={error} />}
			<Button label={action} onPress={go} busy={busy} />
		</Column>
	);
}
