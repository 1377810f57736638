import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const NIGHT = "#0a121c";
const appId = process.env.APP_ID ?? "app.flightplanner";

const config: ExpoConfig = {
	name: "Flight Planner",
	slug: "flight-tracking-planner",
	version,
	scheme: "flightplanner",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: appId,
		supportsTablet: true,
		// Lets "Leave now" through Sleep Focus.
		entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
		infoPlist: { ITSAppUsesNonExemptEncryption: false },
	},
	android: {
		package: appId,
		googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
		allowBackup: false,
		adaptiveIcon: {
			backgroundColor: NIGHT,
			foregroundImage: "./assets/mark.png",
			monochromeImage: "./assets/mark-white.png",
		},
		// Without this, Android may hold a "leave now" reminder back until the phone wakes.
		permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
		blockedPermissions: [
			"READ_CALENDAR",
			"WRITE_CALENDAR",
			"READ_EXTERNAL_STORAGE",
			"WRITE_EXTERNAL_STORAGE",
			"SYSTEM_ALERT_WINDOW",
		].map((name) => `android.permission.${name}`),
	},
	web: { output: "single", favicon: "./assets/icon.png" },
	plugins: [
		["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }],
		["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 240, backgroundColor: NIGHT }],
		["expo-localization", { supportedLocales: ["en", "de", "es"] }],
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-notifications",
			{ icon: "./assets/mark-white.png", color: "#0b66b8", enableBackgroundRemoteNotifications: true },
		],
		[
			"expo-location",
			{
				locationWhenInUsePermission: "Your position sets your home and finds the airports near you.",
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: false,
			},
		],
		["expo-calendar", { calendarPermission: "Adds a trip to your calendar when you ask.", remindersPermission: false }],
		"@rnmapbox/maps",
	],
	experiments: { typedRoutes: true, reactCompiler: true },
	extra: { apiUrl: process.env.API_URL },
};

export default config;
