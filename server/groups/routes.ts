import type { Subject } from "../http/subject";

export const groupRoutes: Subject = () => undefined;
