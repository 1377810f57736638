export { CountryScreen as default } from "@/features/airports/CountryScreen";
