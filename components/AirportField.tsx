import type { Airport } from "@flight-planner/core/reference/types";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/scales";
import { useDirectory } from "@/hooks/useDirectory";
import { useWords } from "@/hooks/useWords";

import { AirportPicker } from "./AirportPicker";
import { Captioned, type Captions, useInputBox } from "./Field";
import { Icon } from "./Icon";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

type Props = Captions & {
	/** An airport's id. */
	value: string | null;
	onChange: (airport: Airport) => void;
};

/** A form field that opens the airport picker. */
export function AirportField({ value, onChange, ...captions }: Props) {
	const { say } = useWords();
	const directory = useDirectory();
	const box = useInputBox(captions.error);
	const [open, setOpen] = useState(false);

	const airport = value ? directory?.airport(value) : undefined;
	const code = airport?.iata ?? value;
	const words = code ? (airport?.city ?? "") : say("common.choose");

	return (
		<Captioned {...captions}>
			<Touch
				aria-label={`${captions.label}, ${[code, words].filter(Boolean).join(" ")}`}
				onPress={() => setOpen(true)}
				style={[box, styles.box]}
			>
				{code ? <Txt mono>{code}</Txt> : null}
				<Txt color={code ? "text" : "hint"} style={styles.words}>
					{words}
				</Txt>
				<Icon name="chevron-down" />
			</Touch>
			{open && <AirportPicker title={captions.label} onPick={onChange} onClose={() => setOpen(false)} />}
		</Captioned>
	);
}

const styles = StyleSheet.create({
	box: { flexDirection: "row", alignItems: "center", gap: space.sm },
	words: { flex: 1 },
});
