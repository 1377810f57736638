import type { Subject } from "../http/subject";

export const pushRoutes: Subject = () => undefined;
