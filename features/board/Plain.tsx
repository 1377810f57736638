import type { ReactNode } from "react";
import { Text, type TextStyle, View, type ViewStyle } from "react-native";

export type PieceProps = {
	style: TextStyle;
	children: ReactNode;
	/** Ends in an ellipsis in place of wrapping. */ oneLine?: boolean;
};
export type BoxProps = { style: ViewStyle; children?: ReactNode };

/**
 * Text and layout for the flight rows. A keystroke redraws some two hundred of these, so unlike `Txt` they subscribe
 * to nothing, and each takes one ready-made style.
 */
export function Piece({ style, oneLine, children }: PieceProps) {
	return (
		<Text maxFontSizeMultiplier={2} numberOfLines={oneLine ? 1 : undefined} style={style}>
			{children}
		</Text>
	);
}

export const Box = (props: BoxProps) => <View {...props} />;
