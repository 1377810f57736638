import { NotFound } from "@/components/NotFound";
import { WelcomeGate } from "@/features/account/WelcomeGate";

export default function Home() {
	return (
		<WelcomeGate>
			<NotFound />
		</WelcomeGate>
	);
}
