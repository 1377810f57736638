import { formatClock, formatDate } from "@flight-planner/core/time/display";
import { toInstant } from "@flight-planner/core/time/units";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { useScheme } from "@/hooks/usePalette";
import { useWords } from "@/hooks/useWords";
import { nowMs } from "@/services/clock";

import { Captioned, type Captions, useInputBox } from "./Field";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

export type MomentFieldProps = Captions & {
	mode: "date" | "time";
	/** `YYYY-MM-DD` or `HH:MM`; empty when not chosen. */
	value: string;
	onChange: (value: string) => void;
};

/** The platform's date or time picker. It runs in UTC, so that the phone's zone cannot shift what was picked. */
export function MomentField({ mode, value, onChange, ...captions }: MomentFieldProps) {
	const { say, timeStyle } = useWords();
	const scheme = useScheme();
	const box = useInputBox(captions.error);
	const [open, setOpen] = useState(false);

	const instant =
		mode === "date" ? `${value || toInstant(nowMs()).slice(0, 10)}T12:00:00Z` : `2000-01-01T${value || "12:00"}:00Z`;
	const shown =
		mode === "date" ? `${formatDate(value, timeStyle)} ${value.slice(0, 4)}` : formatClock(instant, "UTC", timeStyle);
	const text = value ? shown : say("common.choose");
	const pick = (date: Date) =>
		onChange(mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));

	const toggle = () => {
		// iOS reports only changes, so the value that its picker opens on counts as picked.
		if (!value && Platform.OS === "ios") pick(new Date(instant));
		setOpen(!open);
	};

	return (
		<Captioned {...captions}>
			<Touch aria-label={`${captions.label}, ${text}`} onPress={toggle} style={[box, styles.box]}>
				<Txt color={value ? "text" : "hint"}>{text}</Txt>
			</Touch>
			{open && (
				<DateTimePicker
					mode={mode}
					value={new Date(instant)}
					timeZoneName="UTC"
					is24Hour={timeStyle.use24h}
					themeVariant={scheme}
					display={Platform.OS === "ios" ? (mode === "date" ? "inline" : "spinner") : "default"}
					onDismiss={() => setOpen(false)}
					onValueChange={(_event, date) => {
						setOpen(Platform.OS === "ios" && mode === "time");
						pick(date);
					}}
				/>
			)}
		</Captioned>
	);
}

const styles = StyleSheet.create({ box: { justifyContent: "center" } });
