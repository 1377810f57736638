import { create } from "zustand";

export type Notice = { text: string; tone: "bad" | "accent"; onPress?: () => void };

export type Question = { title: string; body?: string; action: string; answer: (agreed: boolean) => void };

export const useNotices = create<{ notices: Notice[]; question: Question | null }>()(() => ({
	notices: [],
	question: null,
}));

const MAX_NOTICES = 3;

/** Shows a message over any screen. A `bad` one stays until it is dismissed. */
export function showNotice(notice: Notice): void {
	useNotices.setState(({ notices }) => ({
		notices: [...notices.filter(({ text }) => text !== notice.text), notice].slice(-MAX_NOTICES),
	}));
}

export function dismissNotice(notice: Notice): void {
	useNotices.setState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) }));
}

/** Asks before something that cannot be undone. */
export function confirmFirst(question: Omit<Question, "answer">): Promise<boolean> {
	return new Promise((resolve) => {
		const answer = (agreed: boolean) => {
			useNotices.setState({ question: null });
			resolve(agreed);
		};
		useNotices.setState({ question: { ...question, answer } });
	});
}
