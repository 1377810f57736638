import type { Subject } from "../http/subject";

export const trackingRoutes: Subject = () => undefined;
