import fc from "fast-check";
import { expect, test } from "vitest";

import { flightAt, idsOf, rowsOf, ZONE } from "../testing/board-rows";
import { at } from "../testing/records";
import { addMinutes, toMs } from "../time/units";
import { arrangeLines, isRow, lineOfHour } from "./lines";

const span = { from: at("08:00"), to: at("18 08:00") };
const arrange = (flights, now, foldedAt = null) =>
	arrangeLines(rowsOf(flights, now), { zone: ZONE, span, now: at(now), foldedAt: foldedAt && at(foldedAt) });
const outline = ({ lines }) => lines.map((line) => (isRow(line) ? line.flight.id : line.kind)).join(" ");
const flights = (times, more = {}) => times.map((time) => flightAt(`BA${time.replace(/\D/g, "")} LHR-JFK`, time, more));

test("gone flights stand above the line, and late ones below it before the rest", () => {
	const gone = flights(["10:05", "10:10", "10:15"], { phase: "departed" });
	const late = flights(["10:00"], { estDep: at("12:30") });
	const coming = flights(["11:40", "11:45", "11:50", "12:00", "12:10"]);
	const all = [...gone, ...late, ...coming];
	expect(outline(arrange(all, "11:30"))).toBe(
		"hour BA1005 BA1010 BA1015 now BA1000 BA1140 BA1145 BA1150 hour BA1200 BA1210",
	);

	const folded = arrange(all, "11:30", "10:12");
	expect(outline(folded)).toMatch(/^hour BA1015 now /);
	expect(folded.folded).toBe(2);
	expect(folded.lines[2]).toMatchObject({ kind: "now", late: 1 });
});

test("a quiet board has day headings only, which turn at the airport's midnight", () => {
	expect(outline(arrange(flights(["12:00", "22:50", "23:10"]), "07:00"))).toBe("day BA1200 BA2250 day BA2310");
});

test("a short list hides nothing, so that a search finds a flight that has gone", () => {
	const found = [...flights(["10:00"], { phase: "departed" }), ...flights(["15:00"])];
	expect(outline(arrange(found, "12:00", "12:00"))).toBe("day BA1000 now BA1500");
});

test("an hour without flights jumps to the next that has some", () => {
	const { lines } = arrange(flights(["10:00", "15:00"]), "07:00");
	expect(lines[lineOfHour(lines, toMs(at("12:00")))].flight.id).toBe("BA1500");
	expect(lineOfHour(lines, toMs(at("20:00")))).toBe(lines.length - 1);
});

test("each flight is listed once or counted as folded, and no key repeats", () => {
	const one = fc.tuple(
		fc.integer({ min: -600, max: 1400 }),
		fc.nat(400),
		fc.constantFrom("scheduled", "departed", "cancelled"),
	);
	fc.assert(
		fc.property(
			fc.array(one, { maxLength: 120, size: "max" }),
			fc.constantFrom("07:00", "13:30", "23:00"),
			(specs, now) => {
				const all = specs.map(([minute, delay, phase], index) => {
					const schedDep = addMinutes(span.from, minute);
					return flightAt(`BA${index + 1} LHR-JFK`, "10:00", { schedDep, estDep: addMinutes(schedDep, delay), phase });
				});
				const { lines, headings, folded } = arrange(all, now, now);
				const listed = idsOf(lines.filter(isRow));
				expect(new Set(listed).size + folded).toBe(all.length);
				expect(new Set(headings.map((index) => lines[index].key)).size).toBe(lines.length - listed.length);
				expect(idsOf(rowsOf(all, now).filter(({ gone }) => !gone)).filter((id) => !listed.includes(id))).toEqual([]);
			},
		),
		{ seed: 3, numRuns: 60 },
	);
});
