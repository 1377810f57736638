import { BehaviorSubject } from "@/services/rx";

import type { Permission } from "@/services/notification-types";
import { notifier } from "@/services/notifier";

import { persistedStore } from "./persisted";

/** Null until the system has answered. */
export const permission$ = new BehaviorSubject<Permission | null>(null);

export const useAlarmAdvice = persistedStore({ name: "alarm-advice", initial: { followed: false } });

function note(permission: Permission): Permission {
	if (permission !== permission$.value) permission$.next(permission);
	return permission;
}

/** The user can change it in the system's settings at any time. */
export const checkPermission = (): Promise<Permission> => notifier.permission().then(note);

export async function askForPermission(): Promise<void> {
	if (permission$.value !== "granted" && permission$.value !== "denied") note(await notifier.ask());
}
