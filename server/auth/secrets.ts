import { createHash, randomBytes, timingSafeEqual } from "node:crypto";

export const newSecret = (): string => randomBytes(32).toString("base64url");

export const digest = (text: string): string => createHash("sha256").update(text).digest("base64url");

export const sameSecret = (given: string, expected: string): boolean =>
	timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)));
