import createClient from 'openapi-fetch';
import type { StoreReceipt, SubscriptionStatus, Timestamp } from '../domain/entities';
import type { Services } from '../services/Services';
import { ApiError, assertSuccess, getResponseData, runWithTimeout, type HttpClient, type Schemas } from './http';
import { Session } from './Session';

export type ReflectionRequest = Schemas['ReflectionRequest'];

/** The server's timestamps can have microseconds and an offset; stored ones have neither. */
function normalizeTimestamp(timestamp: string | null): Timestamp | null {
    return timestamp === null ? null : new Date(timestamp).toISOString();
}

/** Every method rejects with `ApiError`, at the latest after `REQUEST_TIMEOUT_MS`. */
export class ApiClient {
    private readonly http: HttpClient;
    private readonly session: Session;

    constructor({ apiBaseUrl, network, tokenStore }: Pick<Services, 'apiBaseUrl' | 'network' | 'tokenStore'>) {
        this.http = createClient({ baseUrl: apiBaseUrl, fetch: request => network.sendRequest(request) });
        this.session = new Session(this.http, tokenStore);
    }

    /** Resolves a text that is not blank. */
    requestReflection(body: ReflectionRequest): Promise<string> {
        return runWithTimeout(async signal => {
            const result = await this.session.sendAuthorized(signal, init =>
                this.http.POST('/reflection', { ...init, body }),
            );
            const { text } = getResponseData(result);
            if (text.trim() === '') {
                throw new ApiError('The response field text is blank', result);
            }
            return text;
        });
    }

    reportReflection(text: string): Promise<void> {
        return runWithTimeout(async signal => {
            const body = { text };
            assertSuccess(
                await this.session.sendAuthorized(signal, init =>
                    this.http.POST('/reflection/report', { ...init, body }),
                ),
            );
        });
    }

    verifyReceipt(body: StoreReceipt): Promise<SubscriptionStatus> {
        return runWithTimeout(async signal => {
            const { status, productId, expiresAt, trialStartedAt } = getResponseData(
                await this.session.sendAuthorized(signal, init => this.http.PUT('/subscription', { ...init, body })),
            );
            return {
                status,
                productId,
                expiresAt: normalizeTimestamp(expiresAt),
                trialStartedAt: normalizeTimestamp(trialStartedAt),
            };
        });
    }

    /** Also resolves when the account is already gone or was never created. */
    async deleteAccount(): Promise<void> {
        try {
            await runWithTimeout(async signal => {
                if (await this.session.hasAccount()) {
                    assertSuccess(
                        await this.session.sendAuthorized(signal, init => this.http.DELETE('/account', init)),
                    );
                }
            });
        } catch (error) {
            if (!(error instanceof ApiError && error.status === 401)) {
                throw error;
            }
        }
    }
}
