import { type Refused, SERVER_TIME_HEADER } from "@flight-planner/core/api/socket";
import { SECOND } from "@flight-planner/core/time/units";
import axios, { type AxiosRequestConfig, type AxiosResponse, isCancel } from "axios";
import { BehaviorSubject, Subject } from "./rx";

import { noteServerTime } from "./clock";
import { reachable$ } from "./presence";
import { serverAddress } from "./server-address";

const TIMEOUT_MS = 15 * SECOND;

export const token$ = new BehaviorSubject<string | null>(null);
/** The server no longer accepts the current token. */
export const tokenRefused$ = new Subject<void>();

export class ApiError extends Error implements Refused {
	constructor(
		/** 0 when our server gave no answer. */
		readonly status: number,
		readonly code: string,
		message: string,
	) {
		super(message);
	}

	/** The server has said no, and would say so again. */
	get final(): boolean {
		return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
	}
}

export const asApiError = (error: unknown): ApiError =>
	error instanceof ApiError ? error : new ApiError(0, "unexpected", String(error));

function unreachable(): ApiError {
	reachable$.next(false);
	return new ApiError(0, "unreachable", "The server cannot be reached");
}

/** Calls the server with the current token. Rejects with an `ApiError`, unless the call was aborted. */
export async function request<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
	const token = token$.value;
	const response = await axios
		.request({
			baseURL: `${serverAddress()}/api`,
			timeout: TIMEOUT_MS,
			validateStatus: null,
			...config,
			headers: { ...(token && { Authorization: `Bearer ${token}` }), ...config.headers },
		})
		.catch((error: unknown) => Promise.reject(isCancel(error) ? error : unreachable()));

	// An answer without our time stamp came from a proxy or a hotel's log-in page.
	const serverMs = Number(response.headers[SERVER_TIME_HEADER]);
	if (!serverMs) throw unreachable();
	noteServerTime(serverMs);
	reachable$.next(response.status < 500);
	if (response.status < 400) return response;

	if (response.status === 401 && token && token === token$.value) tokenRefused$.next();
	const { code = "server_error", message = "" } = response.data as Partial<Refused>;
	throw new ApiError(response.status, code, message);
}

const withBody =
	(method: string) =>
	async <Body = void>(url: string, data: unknown = {}, config?: AxiosRequestConfig): Promise<Body> =>
		(await request<Body>({ method, url, data, ...config })).data;

export const api = {
	get: async <Body>(url: string, params?: object, config?: AxiosRequestConfig): Promise<Body> =>
		(await request<Body>({ url, params, ...config })).data,
	post: withBody("POST"),
	put: withBody("PUT"),
	patch: withBody("PATCH"),
	delete: withBody("DELETE"),
};
