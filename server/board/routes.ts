import type { Subject } from "../http/subject";

export const boardRoutes: Subject = () => undefined;
