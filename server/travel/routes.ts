import type { Subject } from "../http/subject";

export const travelRoutes: Subject = () => undefined;
