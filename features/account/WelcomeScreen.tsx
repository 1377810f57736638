import { type Href, router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Appear } from "@/components/Appear";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Column } from "@/components/Flex";
import { Icon } from "@/components/Icon";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { corner, space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useSignedIn } from "@/hooks/useSignedIn";
import { useWords } from "@/hooks/useWords";
import { useAccount } from "@/store/account";
import { usePreferences } from "@/store/preferences";

import { SignInForm } from "./SignInForm";

/** `next` is "back", or a path inside the app to go on to. */
export function WelcomeScreen() {
	const { say } = useWords();
	const palette = usePalette();
	const { top } = useSafeAreaInsets();
	const { next } = useLocalSearchParams<{ next?: string }>();
	const known = useAccount(({ user }) => user !== null);
	const signedIn = useSignedIn();

	const leave = (home: Href) => (next && router.canGoBack() ? router.back() : router.dismissTo(home));
	const goOn = () => (next && /^\/[a-z]/.test(next) ? router.replace(next as Href) : leave("/"));
	const skip = () => {
		usePreferences.setState({ skippedWelcome: true });
		leave(known ? "/" : "/board");
	};

	return (
		<Screen>
			<View style={[styles.skip, { marginTop: top }]}>
				<Button kind="quiet" label={say("welcome.skip")} onPress={skip} />
			</View>
			<Appear>
				<Column gap="md" style={styles.intro}>
					<View style={[styles.badge, { backgroundColor: palette.accentWash }]}>
						<Icon name="airplane-outline" size="xl" color="accent" />
					</View>
					<Txt kind="title" role="heading" center>
						{say("welcome.title")}
					</Txt>
					<Txt color="hint" center>
						{say("welcome.hint")}
					</Txt>
				</Column>
			</Appear>
			{known && !signedIn && <Banner tone="late" text={say("welcome.expired")} />}
			<Appear order={1}>
				<SignInForm onSignedIn={goOn} />
			</Appear>
		</Screen>
	);
}

const styles = StyleSheet.create({
	skip: { alignSelf: "flex-end" },
	intro: { alignItems: "center", paddingTop: space.xl },
	badge: { padding: space.xxl, borderRadius: corner.round, marginBottom: space.sm },
});
