import { Mutex } from 'async-mutex';
import type { SessionTokens, TokenStore } from '../services/Services';
import { getResponseData, type HttpClient, type HttpResult } from './http';

type AuthorizedInit = {
    headers: { Authorization: string };
    signal: AbortSignal;
};

/** The anonymous account's tokens. */
export class Session {
    // Two concurrent first requests must share one account.
    private readonly accountMutex = new Mutex();

    constructor(
        private readonly http: HttpClient,
        private readonly tokenStore: TokenStore,
    ) {}

    hasAccount(): Promise<boolean> {
        return this.accountMutex.runExclusive(async () => (await this.tokenStore.getTokens()) !== null);
    }

    /** Creates the account if there is none. After a 401, refreshes the tokens and repeats the request once. */
    async sendAuthorized<Data>(
        signal: AbortSignal,
        sendRequest: (init: AuthorizedInit) => Promise<HttpResult<Data>>,
    ): Promise<HttpResult<Data>> {
        const sendWithTokens = ({ access }: SessionTokens): Promise<HttpResult<Data>> =>
            sendRequest({ headers: { Authorization: `Bearer ${access}` }, signal });
        const tokens = await this.getOrCreateTokens(signal);
        const result = await sendWithTokens(tokens);
        return result.response.status === 401 ? sendWithTokens(await this.refreshTokens(tokens, signal)) : result;
    }

    private getOrCreateTokens(signal: AbortSignal): Promise<SessionTokens> {
        return this.accountMutex.runExclusive(async () => {
            const storedTokens = await this.tokenStore.getTokens();
            return storedTokens ?? this.saveTokens(await this.http.POST('/account', { signal }));
        });
    }

    private async refreshTokens({ refresh }: SessionTokens, signal: AbortSignal): Promise<SessionTokens> {
        const result = await this.http.POST('/account/token', { body: { refresh }, signal });
        // Only the server's refusal ends the session. A network failure or a 5xx keeps it.
        if (result.response.status === 401) {
            await this.tokenStore.deleteTokens();
        }
        return this.saveTokens(result);
    }

    private async saveTokens(result: HttpResult<SessionTokens>): Promise<SessionTokens> {
        const tokens = getResponseData(result);
        await this.tokenStore.setTokens(tokens);
        return tokens;
    }
}
