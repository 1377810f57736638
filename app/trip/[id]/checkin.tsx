export { OffsetsScreen as default } from "@/features/trips/OffsetsScreen";
