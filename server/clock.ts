import { type Instant, toInstant, toMs } from "@flight-planner/core/time/units";

/** The server's only source of the time of day, so that demo mode can set it. */
export class Clock {
	private offsetMs = 0;

	ms(): number {
		return Date.now() + this.offsetMs;
	}

	now(): Instant {
		return toInstant(this.ms());
	}

	/** The clock runs on from there. */
	set(now: Instant): void {
		this.offsetMs = toMs(now) - Date.now();
	}
}
