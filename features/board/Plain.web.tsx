/* Bare elements, which skip react-native-web's work on props and styles. Their styles must be valid CSS as they stand. */
import type { CSSProperties } from "react";

import type { BoxProps, PieceProps } from "./Plain";

function over(base: CSSProperties): (style: object) => CSSProperties {
	const merged = new WeakMap<object, CSSProperties>();
	return (style) => merged.get(style) ?? (merged.set(style, { ...base, ...style }).get(style) as CSSProperties);
}

const TEXT: CSSProperties = {
	fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
	minWidth: 0,
	overflowWrap: "break-word",
};
const text = over(TEXT);
const line = over({ ...TEXT, overflow: "hidden", textOverflow: "ellipsis", whiteSpace: "nowrap" });
const box = over({ display: "flex", flexDirection: "column", flexShrink: 0, textAlign: "start" });

export const Piece = ({ style, oneLine, children }: PieceProps) => (
	<span style={(oneLine ? line : text)(style)}>{children}</span>
);

export const Box = ({ style, children }: BoxProps) => <span style={box(style)}>{children}</span>;
