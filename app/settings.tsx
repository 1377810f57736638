export { SettingsModal as default } from "@/features/account/SettingsModal";
