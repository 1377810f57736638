export { AddFlightScreen as default } from "@/features/trips/AddFlightScreen";
