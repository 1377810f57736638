import type { Subject } from "../http/subject";

export const flightRoutes: Subject = () => undefined;
