import { type Group, MAX_MEMBERS } from "@flight-planner/core/groups/types";

import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/Button";
import { Column } from "@/components/Flex";
import { ListGroup, ListRow } from "@/components/List";
import { useAction } from "@/hooks/useAction";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";
import { useAccount } from "@/store/account";
import { confirmFirst } from "@/store/notices";
import { sync } from "@/store/sync";

import { memberName } from "./names";

export function Members({ group }: { group: Group }) {
	const { say } = useWords();
	const { run, error } = useAction();
	const me = useAccount(({ user }) => user?.id);
	const organiser = me === group.ownerId;

	const remove = async (path: string, action: string, body: string) => {
		if (!(await confirmFirst({ title: action, body, action }))) return;
		await run(() => api.delete(`/groups/${group.id}${path}`).then(sync));
	};

	return (
		<Column gap="md">
			<ListGroup label={say("group.members", { count: group.members.length, max: MAX_MEMBERS })}>
				{group.members.map(({ userId, role }) => {
					const name = memberName(say, group, userId);
					const removal = say("group.remove", { name });
					return (
						<ListRow
							key={userId}
							icon="person-outline"
							title={userId === me ? say("group.you", { name }) : name}
							hint={say(`group.${role}`)}
						>
							{organiser && userId !== me && (
								<IconButton
									icon="person-remove-outline"
									color="bad"
									label={removal}
									onPress={() => remove(`/members/${userId}`, removal, say("group.removeHint"))}
								/>
							)}
						</ListRow>
					);
				})}
			</ListGroup>
			{error && <Banner tone="bad" text={error} />}
			<ListGroup>
				<ListRow
					danger
					icon="exit-outline"
					title={say("group.leave")}
					onPress={() => remove(`/members/${me}`, say("group.leave"), say("group.leaveHint"))}
				/>
				{organiser && (
					<ListRow
						danger
						icon="trash-outline"
						title={say("group.delete")}
						onPress={() => remove("", say("group.delete"), say("group.deleteHint"))}
					/>
				)}
			</ListGroup>
		</Column>
	);
}
