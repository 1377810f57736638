import type { Group } from "@flight-planner/core/groups/types";
import { formatDate } from "@flight-planner/core/time/display";
import { localDateOf } from "@flight-planner/core/time/zones";
import type { Trip } from "@flight-planner/core/trips/types";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Txt } from "@/components/Txt";
import { flightTitle } from "@/features/sharing/trip-text";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useShare } from "@/hooks/useShare";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";
import { deviceZone } from "@/services/device-locale";
import { serverAddress } from "@/services/server-address";
import { useAccount } from "@/store/account";
import { keepGroup } from "@/store/groups";

export function Invite({ group, trip }: { group: Group; trip: Trip }) {
	const { say, timeStyle } = useWords();
	const { run, busy, error } = useAction();
	const share = useShare();
	const expired = useNow() >= group.inviteExpiresAt;
	const organiser = useAccount(({ user }) => user?.id === group.ownerId);
	const code = group.inviteCode;

	const invitation = say("group.invitation", {
		flight: flightTitle(say, trip),
		link: `${serverAddress()}/join?code=${code}`,
		code,
	});
	const renew = () => run(async () => keepGroup(await api.post<Group>(`/groups/${group.id}/invite`)));
	const date = formatDate(localDateOf(group.inviteExpiresAt, deviceZone()), timeStyle);

	return (
		<Card tone="accent">
			<Txt kind="eyebrow" color="hint">
				{say("join.code")}
			</Txt>
			<Txt kind="title" mono selectable struck={expired} testID="invite-code">
				{code}
			</Txt>
			<Txt kind="note" color={expired ? "bad" : "hint"}>
				{expired ? say("group.inviteExpired") : say("group.inviteUntil", { date })}
			</Txt>
			{error && <Banner tone="bad" text={error} />}
			{!expired && <Button icon="share-outline" label={say("group.shareInvite")} onPress={() => share(invitation)} />}
			{organiser && (
				<Button kind={expired ? "primary" : "quiet"} label={say("group.renew")} onPress={renew} busy={busy} />
			)}
		</Card>
	);
}
