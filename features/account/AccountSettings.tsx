import { MAX_NAME_LENGTH } from "@flight-planner/core/account/types";
import { router } from "expo-router";
import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Column } from "@/components/Flex";
import { ListGroup, ListRow } from "@/components/List";
import { Sheet } from "@/components/Sheet";
import { useAction } from "@/hooks/useAction";
import { askToSignIn, useSignedIn } from "@/hooks/useSignedIn";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";
import { signOut, useAccount } from "@/store/account";
import { useLedger } from "@/store/ledger";
import { confirmFirst } from "@/store/notices";
import { usePreferences } from "@/store/preferences";
import { submit } from "@/store/sync";
import { useTripView } from "@/store/trips";

function NameSheet({ saved, onClose }: { saved: string; onClose: () => void }) {
	const { say } = useWords();
	const [name, setName] = useState(saved);
	const save = () => {
		submit({ kind: "settings", patch: { displayName: name.trim() } });
		onClose();
	};
	return (
		<Sheet
			title={say("settings.account")}
			onClose={onClose}
			footer={<Button label={say("common.save")} onPress={save} />}
		>
			<Field
				label={say("group.yourName")}
				hint={say("group.yourNameHint")}
				value={name}
				onChangeText={setName}
				onSubmitEditing={save}
				maxLength={MAX_NAME_LENGTH}
			/>
		</Sheet>
	);
}

function leaveAccount(): void {
	usePreferences.setState({ skippedWelcome: false });
	signOut();
	router.dismissTo("/");
}

export function AccountSettings() {
	const { say } = useWords();
	const { run, error } = useAction();
	const signedIn = useSignedIn();
	const user = useAccount((account) => account.user);
	const name = useTripView(({ settings }) => settings.displayName);
	const [naming, setNaming] = useState(false);

	const askToSignOut = async () => {
		const count = useLedger.getState().queue.length;
		const body = count > 0 ? say("settings.signOutUnsent", { count }) : say("settings.signOutHint");
		if (await confirmFirst({ title: say("settings.signOut"), body, action: say("settings.signOut") })) leaveAccount();
	};
	const askToDelete = async () => {
		if (
			await confirmFirst({
				title: say("settings.delete"),
				body: say("settings.deleteHint"),
				action: say("settings.deleteForGood"),
			})
		) {
			await run(() => api.delete("/account").then(leaveAccount));
		}
	};

	return (
		<Column gap="md">
			<ListGroup label={say("settings.account")}>
				{!signedIn && (
					<ListRow
						icon="log-in-outline"
						title={say("common.signIn")}
						hint={say("settings.signInHint")}
						onPress={() => askToSignIn()}
					/>
				)}
				{user && (
					<ListRow
						icon="person-outline"
						title={name || say("group.yourName")}
						hint={user.email}
						onPress={() => setNaming(true)}
					/>
				)}
				{user && <ListRow icon="log-out-outline" title={say("settings.signOut")} onPress={askToSignOut} />}
				{signedIn && <ListRow danger icon="trash-outline" title={say("settings.delete")} onPress={askToDelete} />}
			</ListGroup>
			{error && <Banner tone="bad" text={error} />}
			{naming && <NameSheet saved={name} onClose={() => setNaming(false)} />}
		</Column>
	);
}
