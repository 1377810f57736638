import * as SecureStore from "expo-secure-store";
import type { StateStorage } from "zustand/middleware";

// A silent push may wake the app while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Storage for secrets. */
export const vault: StateStorage = {
	getItem: (key) => SecureStore.getItemAsync(key, options),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
	removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
