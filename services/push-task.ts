import { isRunningInExpoGo } from "expo";
import { BackgroundNotificationTaskResult, registerTaskAsync } from "expo-notifications";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "rebuild-reminders";

/** Runs `work` whenever a push wakes the app. Call it as the bundle loads, since the system may draw no screen. */
export function runOnPush(work: () => Promise<boolean>): void {
	if (isRunningInExpoGo()) return;
	const { NewData, Failed } = BackgroundNotificationTaskResult;
	defineTask(TASK_NAME, async () => ((await work()) ? NewData : Failed));
	// Where the system refuses, reminders are still rebuilt when the app opens, and the server covers "Leave now".
	registerTaskAsync(TASK_NAME).catch(() => undefined);
}
