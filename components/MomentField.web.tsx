import { corner, space, TOUCH_SIZE } from "@/constants/scales";
import { usePalette, useScheme } from "@/hooks/usePalette";

import { Captioned } from "./Field";
import type { MomentFieldProps } from "./MomentField";

export function MomentField({ mode, value, onChange, ...captions }: MomentFieldProps) {
	const palette = usePalette();
	const colorScheme = useScheme();
	return (
		<Captioned {...captions}>
			<input
				type={mode}
				aria-label={captions.label}
				max={mode === "date" ? "2099-12-31" : undefined}
				value={value}
				onChange={({ target }) => onChange(target.value)}
				style={{
					colorScheme,
					boxSizing: "border-box",
					width: "100%",
					minHeight: TOUCH_SIZE + space.xs,
					padding: `0 ${space.md}px`,
					font: "1rem system-ui, sans-serif",
					color: palette.text,
					background: palette.raised,
					border: `1px solid ${captions.error ? palette.bad : palette.fieldBorder}`,
					borderRadius: corner.field,
				}}
			/>
		</Captioned>
	);
}
