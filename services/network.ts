import NetInfo from "@react-native-community/netinfo";

export function watchNetwork(listener: (connected: boolean) => void): () => void {
	// Left on, the reachability test calls a third party's address.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
