import { useSyncExternalStore } from "react";
import type { BehaviorSubject } from "@/services/rx";

export function useLatest<Value>(subject: BehaviorSubject<Value>): Value {
	return useSyncExternalStore(
		(notify) => {
			const subscription = subject.subscribe(notify);
			return () => subscription.unsubscribe();
		},
		() => subject.value,
	);
}
