/** `crypto.randomUUID` is missing on a page that a phone opens over plain HTTP. */
export { v4 as newId } from "uuid";
