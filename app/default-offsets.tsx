export { DefaultOffsetsScreen as default } from "@/features/account/DefaultOffsetsScreen";
