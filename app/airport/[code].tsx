export { AirportScreen as default } from "@/features/airports/AirportScreen";
