import { Loading } from "@/components/EmptyState";
import { NotFound } from "@/components/NotFound";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";

/** In place of a page whose subject is not in the directory, or while the directory loads. */
export function Unlisted({ loading }: { loading: boolean }) {
	if (!loading) return <NotFound />;
	return (
		<Screen>
			<OfflineBanner updatedAt={null} />
			<Loading />
		</Screen>
	);
}
