import { Banner } from "@/components/Banner";
import { OfflineBanner } from "@/components/OfflineBanner";
import { askToSignIn, useSignedIn } from "@/hooks/useSignedIn";
import { useWords } from "@/hooks/useWords";
import { useAccount } from "@/store/account";

/** Why what is on screen may be out of date. */
export function StatusBanners() {
	const { say } = useWords();
	const signedIn = useSignedIn();
	const known = useAccount(({ user }) => user !== null);
	const action = { label: say("common.signIn"), onPress: () => askToSignIn() };
	return (
		<>
			<OfflineBanner />
			{known && !signedIn && <Banner tone="late" text={say("common.expired")} action={action} />}
		</>
	);
}
