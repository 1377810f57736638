/* Fills the device's storage as release 0.1.0 left it. Import it before any store. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { keychain, storage } from "../fixtures/0.1.0/phone.json";

for (const [key, value] of Object.entries(storage)) void AsyncStorage.setItem(key, JSON.stringify(value));
for (const [key, value] of Object.entries(keychain)) void SecureStore.setItemAsync(key, JSON.stringify(value));
