import { useWording, type Wording } from "@/store/wording";

/** `say` gives a phrase in the user's language, and `timeStyle` goes to the formatters of `core/time/display`. */
export const useWords = (): Wording => useWording();
