import type { Position } from "@flight-planner/core/reference/types";
import lookUpZone from "@photostructure/tz-lookup";

/** The IANA time zone at a position. Within a few kilometres of a zone's border it may be the neighbour's. */
export const zoneAt = ({ lat, lon }: Position): string => lookUpZone(lat, lon);
