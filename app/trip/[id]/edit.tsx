export { EditFlightScreen as default } from "@/features/trips/EditFlightScreen";
