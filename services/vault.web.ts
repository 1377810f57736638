/** A browser has no keychain. The server's content policy keeps other origins' scripts out of the page. */
export { default as vault } from "@react-native-async-storage/async-storage";
