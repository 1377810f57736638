import type { Group } from "@flight-planner/core/groups/types";

import { api } from "@/services/api";

import { accountCleared$ } from "./account";
import { persistedStore } from "./persisted";

/** The groups that were last opened, by id. */
export const useGroups = persistedStore<{ groups: Record<string, Group> }>({ name: "groups", initial: { groups: {} } });

accountCleared$.subscribe(() => useGroups.setState({ groups: {} }));

export function keepGroup(group: Group): void {
	useGroups.setState(({ groups }) => ({ groups: { ...groups, [group.id]: group } }));
}

export const refreshGroup = async (id: string): Promise<void> => keepGroup(await api.get<Group>(`/groups/${id}`));
