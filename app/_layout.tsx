export { AppRoot as default } from "@/features/shell/AppRoot";
export { ErrorBoundary } from "expo-router";

export const unstable_settings = { anchor: "(tabs)" };
