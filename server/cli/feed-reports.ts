import type { FileReport } from "../feeds/import";
import type { SourceSummary } from "../flights/sources";

const MAX_AIRPORTS_SHOWN = 12;

export const count = (value: number): string => value.toLocaleString("en");
const minute = (instant: string | null): string =>
	instant ? `${instant.slice(0, 16).replace("T", " ")} UTC` : "never";

export function describeImport(report: FileReport, source: string, dryRun = false): string {
	const { flights, added, changed, unchanged, withdrawn, missing, skipped, skippedCount } = report;
	const lines = [
		`${count(flights)} flights in "${source}" (${report.format}): ${count(added)} added, ${count(changed)} changed, ` +
			`${count(unchanged)} unchanged, ${count(withdrawn)} withdrawn, ${count(skippedCount)} rows skipped.`,
		...skipped.map(({ row, reason }) => `  line ${row}: ${reason}`),
	];
	if (skippedCount > skipped.length) lines.push(`  and ${count(skippedCount - skipped.length)} more`);
	if (missing > 0 && withdrawn === 0)
		lines.push(
			`${count(missing)} flights that this source listed before are not in the file. --replace withdraws them.`,
		);
	if (dryRun) lines.push("Dry run: nothing was stored.");
	return lines.join("\n");
}

function airports(ids: string[]): string {
	const more = ids.length - MAX_AIRPORTS_SHOWN;
	return ids.slice(0, MAX_AIRPORTS_SHOWN).join(" ") + (more > 0 ? ` and ${count(more)} more` : "") || "none";
}

export const describeSource = (source: SourceSummary): string =>
	[
		`${source.name}: ${source.problem ? `UNAVAILABLE since ${minute(source.failingSince)}. ${source.problem}` : "working"}`,
		`  confirmed   ${minute(source.confirmedAt)}`,
		`  flights     ${count(source.flights ?? 0)} in its last file, ${source.live ? "with live status" : "timetable only"}`,
		...(source.earliest ? [`  covers      ${minute(source.earliest)} to ${minute(source.latest)}`] : []),
		`  departures  ${airports(source.departures)}`,
		`  arrivals    ${airports(source.arrivals)}`,
	].join("\n");
