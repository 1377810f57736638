import type { Subject } from "../http/subject";

export const referenceRoutes: Subject = () => undefined;
