import type { Group } from "@flight-planner/core/groups/types";

import type { Say } from "@/i18n/phrases";

export function memberName(say: Say, { members }: Group, userId: string): string {
	const index = members.findIndex((member) => member.userId === userId);
	if (index < 0) return say("group.formerMember");
	return members[index]?.displayName || say("group.unnamed", { number: index + 1 });
}
