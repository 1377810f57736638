import type { Subject } from "../http/subject";

export const feedRoutes: Subject = () => undefined;
