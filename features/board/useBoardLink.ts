import { type BoardView, type LinkParams, paramsOf, queryString, readLink } from "@flight-planner/core/board/view";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useWords } from "@/hooks/useWords";
import { serverAddress } from "@/services/server-address";
import { reopenLastBoard, showBoard, useBoardView } from "@/store/board";
import { showNotice } from "@/store/notices";

/** A new address draws the navigators again, so it waits for a pause in the typing. */
const PAUSE_MS = 500;

/** The server's web app opens it, so it works for someone without the phone app. */
export const linkTo = (view: BoardView): string => `${serverAddress()}/board?${queryString(paramsOf(view))}`;

/** The open board, kept in step with the address both ways. */
export function useBoardLink(): BoardView | null | undefined {
	const { say } = useWords();
	const params: LinkParams = useLocalSearchParams();
	const focused = useIsFocused();
	const view = useBoardView((state) => state.view);
	const given = queryString(params);
	const written = useRef<string | null>(null);

	const follow = useEffectEvent(() => {
		const ownEcho = given === written.current;
		written.current = null;
		if (ownEcho) return;
		const link = readLink(params);
		if (!link) return void reopenLastBoard();
		showBoard(link.view);
		if (link.ignored.length > 0) {
			showNotice({ tone: "accent", text: say("board.linkIgnored", { names: link.ignored.join(", ") }) });
		}
	});
	useEffect(() => follow(), [given]);

	useEffect(() => {
		if (!view || !focused) return;
		const wanted = paramsOf(view);
		if (queryString(wanted) === given) return;
		const timer = setTimeout(() => {
			written.current = queryString(wanted);
			router.setParams(wanted);
		}, PAUSE_MS);
		return () => clearTimeout(timer);
	}, [view, focused, given]);

	return view;
}
