import { Tabs } from "expo-router/js-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/Icon";
import { SettingsButton } from "@/components/SettingsButton";
import { headerTitle, space } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { useUnreadCount } from "@/store/alerts";

const BAR_HEIGHT = 56;

function tabIcon(name: IconName) {
	return function TabIcon({ focused }: { focused: boolean }) {
		return <Icon name={name} size="lg" color={focused ? "accent" : "hint"} />;
	};
}

export function TabBar() {
	const { say } = useWords();
	const palette = usePalette();
	const { bottom } = useSafeAreaInsets();
	const unread = useUnreadCount();
	return (
		<Tabs
			screenOptions={{
				headerTitleAlign: "left",
				headerTitleStyle: headerTitle,
				headerRightContainerStyle: styles.actions,
				headerRight: () => <SettingsButton />,
				tabBarStyle: { height: BAR_HEIGHT + bottom },
				tabBarLabelStyle: styles.label,
				tabBarInactiveTintColor: palette.hint,
				tabBarBadgeStyle: { color: palette.onAccent },
			}}
		>
			<Tabs.Screen
				name="index"
				options={{ title: say("tab.trips"), tabBarLabel: say("tab.trips"), tabBarIcon: tabIcon("airplane-outline") }}
			/>
			<Tabs.Screen
				name="board"
				options={{ title: say("tab.board"), tabBarLabel: say("tab.board"), tabBarIcon: tabIcon("list-outline") }}
			/>
			<Tabs.Screen
				name="alerts"
				options={{
					title: say("tab.alerts"),
					tabBarIcon: tabIcon("notifications-outline"),
					tabBarBadge: unread || undefined,
				}}
			/>
		</Tabs>
	);
}

const styles = StyleSheet.create({
	actions: { paddingRight: space.sm },
	label: { fontFamily: headerTitle.fontFamily, fontSize: 12, lineHeight: 16, fontWeight: "600" },
});
