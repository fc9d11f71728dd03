import type { Client } from 'openapi-fetch';
import type { components, paths } from './schema';

export const REQUEST_TIMEOUT_MS = 8000;

export type HttpClient = Client<paths>;
export type Schemas = components['schemas'];

export interface HttpResult<Data> {
    data?: Data;
    error?: Schemas['Error'];
    response: Response;
}

export class ApiError extends Error {
    name = 'ApiError';
    /** Null without a response. */
    readonly status: number | null;
    /** Null when the body is not one of the API's errors. */
    readonly code: Schemas['ErrorCode'] | null;

    constructor(message: string, result?: HttpResult<unknown>) {
        super(message);
        this.status = result?.response.status ?? null;
        this.code = result?.error?.code ?? null;
    }
}

/** Checks the status, because `error` is undefined for a failure with an empty body. */
export function assertSuccess(result: HttpResult<unknown>): void {
    if (!result.response.ok) {
        throw new ApiError(`The response status is ${result.response.status}`, result);
    }
}

export function getResponseData<Data>(result: HttpResult<Data>): Data {
    assertSuccess(result);
    if (result.data === undefined) {
        throw new ApiError('The response body is empty', result);
    }
    return result.data;
}

/** Applies one timeout to all requests of `operation`, and rejects with `ApiError` whatever the failure. */
export async function runWithTimeout<Result>(operation: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const timeout = new Promise<never>((_resolve, reject) => {
        controller.signal.addEventListener('abort', () =>
            reject(new ApiError(`No response within ${REQUEST_TIMEOUT_MS} ms`)),
        );
    });
    try {
        return await Promise.race([operation(controller.signal), timeout]);
    } catch (error) {
        throw error instanceof ApiError ? error : new ApiError(`The request failed: ${String(error)}`);
    } finally {
        clearTimeout(timer);
    }
}
