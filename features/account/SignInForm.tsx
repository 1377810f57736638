import { CODE_LENGTH, EMAIL_PATTERN, type SignedIn } from "@flight-planner/core/account/types";
import { useState } from "react";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Column } from "@/components/Flex";
import { useAction } from "@/hooks/useAction";
import { useWords } from "@/hooks/useWords";
import { api } from "@/services/api";
import { adoptSignIn, useAccount } from "@/store/account";

export function SignInForm({ onSignedIn }: { onSignedIn: () => void }) {
	const { say, timeStyle } = useWords();
	const { run, busy, error, clearError } = useAction();
	const [typedEmail, setTypedEmail] = useState(() => useAccount.getState().user?.email ?? "");
	const [code, setCode] = useState("");
	const [sent, setSent] = useState<{ mailed: boolean } | null>(null);
	const [mistake, setMistake] = useState<string>();
	const email = typedEmail.trim();
	const locale = timeStyle.language;

	const forgetErrors = () => {
		setMistake(undefined);
		clearError();
	};

	const sendCode = () => {
		if (!EMAIL_PATTERN.test(email)) return setMistake(say("welcome.badEmail"));
		setMistake(undefined);
		setCode("");
		void run(async () => setSent(await api.post<{ mailed: boolean }>("/auth/request", { email, locale })));
	};

	const verify = (digits: string) => {
		if (digits.length < CODE_LENGTH) return setMistake(say("welcome.shortCode"));
		void run(async () => {
			adoptSignIn(await api.post<SignedIn>("/auth/verify", { email, code: digits, locale, use24h: timeStyle.use24h }));
			onSignedIn();
		});
	};

	if (!sent) {
		return (
			<Column gap="lg">
				<Field
					label={say("welcome.email")}
					hint={say("welcome.emailHint")}
					error={mistake ?? error}
					value={typedEmail}
					onChangeText={(text) => {
						setTypedEmail(text);
						forgetErrors();
					}}
					onSubmitEditing={sendCode}
					inputMode="email"
					autoComplete="email"
					autoCapitalize="none"
					autoCorrect={false}
					enterKeyHint="send"
				/>
				<Button label={say("welcome.send")} onPress={sendCode} busy={busy} />
			</Column>
		);
	}

	return (
		<Column key="code" gap="lg">
			<Field
				label={say("welcome.code")}
				hint={sent.mailed ? say("welcome.sentTo", { email }) : say("welcome.printed")}
				error={mistake ?? error}
				value={code}
				onChangeText={(text) => {
					const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
					setCode(digits);
					forgetErrors();
					if (digits.length === CODE_LENGTH && digits !== code) verify(digits);
				}}
				onSubmitEditing={() => verify(code)}
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
			/>
			<Button label={say("common.signIn")} onPress={() => verify(code)} busy={busy} />
			<Column>
				<Button kind="quiet" label={say("welcome.resend")} onPress={sendCode} />
				<Button
					kind="quiet"
					label={say("welcome.otherEmail")}
					onPress={() => {
						setSent(null);
						forgetErrors();
					}}
				/>
			</Column>
		</Column>
	);
}
