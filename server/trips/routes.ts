import type { Subject } from "../http/subject";

export const tripRoutes: Subject = () => undefined;
