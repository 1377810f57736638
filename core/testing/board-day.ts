const PLACES = "JFK CDG AMS FRA MAD BCN FCO DXB SIN HKG DUB EDI ZRH MUC LIS ATH IST ORD LAX AYT PMI KRK GRU".split(" ");
const CARRIERS = "BA LH AF KL IB AZ EK SQ EI UA DL".split(" ");

/** A flight table from objects whose keys are its columns. */
export function tableOf(rows) {
	const columns = [...new Set(rows.flatMap(Object.keys))];
	return [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ""))]
		.map((cells) => cells.join(","))
		.join("\n");
}

const clock = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

/** Made-up departures spread evenly over one day, numbered from 1000. Every 7th is late and every 10th a charter. */
export const busyDay = (from, date, count) =>
	Array.from({ length: count }, (_, index) => {
		const minutes = Math.floor((index * 1440) / count);
		return {
			flight: `${CARRIERS[index % CARRIERS.length]} ${1000 + index}`,
			date,
			from,
			to: PLACES[index % PLACES.length],
			departure: clock(minutes),
			type: index % 10 === 9 ? "charter" : "scheduled",
			tour_operator: index % 10 === 9 ? "Sunway" : "",
			codeshares: index % 4 === 0 ? `QF${5000 + index}` : "",
			terminal: String(2 + (index % 4)),
			gate: `A${1 + (index % 30)}`,
			estimated_departure: index % 7 === 6 ? clock(minutes + 40) : "",
			status: index % 7 === 6 ? "delayed" : "scheduled",
		};
	});
