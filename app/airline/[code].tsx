export { AirlineScreen as default } from "@/features/airports/AirlineScreen";
