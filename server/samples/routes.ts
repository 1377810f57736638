import type { Subject } from "../http/subject";

export const sampleRoutes: Subject = () => undefined;
