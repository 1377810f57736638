import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, type TextStyle, View } from "react-native";

import { corner, space, TOUCH_SIZE, typeScale } from "@/constants/scales";
import { usePalette } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";

import { IconButton } from "./Button";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Txt } from "./Txt";

export type Captions = { label: string; hint?: string; error?: string };

/** A label above any input, and its error or hint below. */
export function Captioned({ label, hint, error, children }: Captions & { children: ReactNode }) {
	const note = error ?? hint;
	return (
		<Column gap="xs">
			<Txt kind="label">{label}</Txt>
			{children}
			{note ? (
				<Txt kind="note" color={error ? "bad" : "hint"} role={error ? "alert" : undefined}>
					{note}
				</Txt>
			) : null}
		</Column>
	);
}

/** The box that every input draws. */
export function useInputBox(error?: string) {
	const palette = usePalette();
	return [
		styles.box,
		{ color: palette.text, backgroundColor: palette.raised, borderColor: error ? palette.bad : palette.fieldBorder },
	];
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export function Field({ label, hint, error, style, ...props }: Captions & InputProps) {
	const palette = usePalette();
	const box = useInputBox(error);
	return (
		<Captioned label={label} hint={hint} error={error}>
			<TextInput aria-label={label} placeholderTextColor={palette.hint} {...props} style={[box, style]} />
		</Captioned>
	);
}

type SearchProps = InputProps & { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, ...props }: SearchProps) {
	const palette = usePalette();
	const { say } = useWords();
	return (
		<View style={[styles.search, { backgroundColor: palette.card, borderColor: palette.border }]}>
			<Icon name="search-outline" />
			<TextInput
				aria-label={label}
				placeholder={label}
				placeholderTextColor={palette.hint}
				autoCorrect={false}
				autoCapitalize="none"
				enterKeyHint="search"
				maxLength={80}
				{...props}
				style={[styles.query, { color: palette.text }]}
			/>
			{props.value !== "" && (
				<IconButton
					icon="close-circle"
					color="hint"
					label={say("common.clear")}
					onPress={() => props.onChangeText("")}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	box: {
		fontSize: typeScale.body.fontSize,
		minHeight: TOUCH_SIZE + space.xs,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: corner.field,
		borderWidth: 1,
	},
	search: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		paddingLeft: space.md,
		borderRadius: corner.field,
		borderWidth: 1,
	},
	query: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_SIZE,
		fontSize: typeScale.body.fontSize,
		outlineStyle: "none",
	} as unknown as TextStyle,
});
