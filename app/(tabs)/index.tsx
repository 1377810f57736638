import { WelcomeGate } from "@/features/account/WelcomeGate";
import { MyTrips } from "@/features/trips/MyTrips";

export default function Home() {
	return (
		<WelcomeGate>
			<MyTrips />
		</WelcomeGate>
	);
}
