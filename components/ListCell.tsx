import { createContext, type Ref, type RefObject, use } from "react";
import { View, type ViewProps } from "react-native";

/** How many items the list has at this moment. */
export const ItemCount = createContext<RefObject<number>>({ current: Infinity });

/** A cell's size may be reported after its list has shrunk, and FlashList 2.0 then throws on the missing index. */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number; ref?: Ref<View> }) {
	const count = use(ItemCount);
	return <View {...props} onLayout={(event) => index < count.current && onLayout?.(event)} />;
}
