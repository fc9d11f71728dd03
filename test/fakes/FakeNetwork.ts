import type { Schemas } from '../../src/api/http';
import type { Network, SessionTokens } from '../../src/services/Services';

type Route =
    | 'POST /account'
    | 'POST /account/token'
    | 'DELETE /account'
    | 'POST /reflection'
    | 'POST /reflection/report'
    | 'PUT /subscription';

interface RecordedRequest {
    route: Route;
    /** Names are in lower case. */
    headers: Record<string, string>;
    /** The parsed JSON body, or null. */
    body: Record<string, unknown> | null;
    readonly signal: AbortSignal;
}

/** `handleRequest` performs the request as the server would and returns the server's response. */
export type Reply = (handleRequest: () => Response) => Response | Promise<Response>;

function buildJsonResponse(status: number, body: unknown): Response {
    return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

function buildErrorResponse(status: number, code: Schemas['ErrorCode']): Response {
    return buildJsonResponse(status, { code, detail: `The fake server answers ${code}.` });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

export function replyWithJson(status: number, body: unknown): Reply {
    return () => buildJsonResponse(status, body);
}

export function replyWithError(status: number, code: Schemas['ErrorCode']): Reply {
    return () => buildErrorResponse(status, code);
}

export function replyWithText(status: number, body: string): Reply {
    return () => new Response(body, { status });
}

export const failConnection: Reply = () => Promise.reject(new TypeError('Network request failed'));

/** The request stays open until it is aborted. */
export const withholdResponse: Reply = () => new Promise(() => {});

/** The AI text that the fake server returns by default. */
export function buildAiText(goalTitle: unknown): string {
    return `You made a promise this morning, and ${goalTitle} is waiting for it. Write one sentence, then choose.`;
}

/** An in-memory implementation of the HTTP API that the app calls. */
export class FakeNetwork implements Network {
    readonly requests: RecordedRequest[] = [];
    readonly accountIds = new Set<number>();
    /** Null is an unknown connection state. While it is false, every request fails. */
    isConnected: boolean | null = true;
    /** The response body of `PUT /subscription`. */
    subscription: Schemas['Subscription'] = { status: 'none', productId: null, expiresAt: null, trialStartedAt: null };
    private readonly replies = new Map<Route, Reply>();
    private readonly accountIdsByAccessToken = new Map<string, number>();
    private readonly accountIdsByRefreshToken = new Map<string, number>();
    private nextId = 1;

    /** Overrides every later response of `route`, until `resetReply`. */
    setReply(route: Route, reply: Reply): void {
        this.replies.set(route, reply);
    }

    resetReply(route: Route): void {
        this.replies.delete(route);
    }

    /** Suspends the requests to `route` until the returned function is called. */
    suspendRoute(route: Route): () => void {
        let resolveSuspension = (): void => {};
        const suspension = new Promise<void>(resolve => {
            resolveSuspension = resolve;
        });
        this.setReply(route, handleRequest => suspension.then(handleRequest));
        return resolveSuspension;
    }

    listRoutes(): Route[] {
        return this.requests.map(request => request.route);
    }

    listRequests(route: Route): RecordedRequest[] {
        return this.requests.filter(request => request.route === route);
    }

    createAccount(): SessionTokens {
        const accountId = this.nextId++;
        this.accountIds.add(accountId);
        return this.issueTokens(accountId);
    }

    expireAccessTokens(): void {
        this.accountIdsByAccessToken.clear();
    }

    isOffline(): boolean {
        return this.isConnected === false;
    }

    async sendRequest(request: Request): Promise<Response> {
        const bodyText = await request.text();
        const recordedRequest: RecordedRequest = {
            route: `${request.method} ${new URL(request.url).pathname}` as Route,
            headers: Object.fromEntries(request.headers.entries()),
            body: bodyText === '' ? null : JSON.parse(bodyText),
            // A getter keeps `request` reachable. Node stops forwarding aborts once it is garbage-collected.
            get signal() {
                return request.signal;
            },
        };
        request.signal.throwIfAborted();
        this.requests.push(recordedRequest);
        const reply = this.isOffline() ? failConnection : this.replies.get(recordedRequest.route);
        const handleRequest = (): Response => this.handleRequest(recordedRequest);
        return reply ? Promise.race([reply(handleRequest), rejectOnAbort(request.signal)]) : handleRequest();
    }

    private issueTokens(accountId: number): SessionTokens {
        const tokenId = this.nextId++;
        const tokens = { access: `access-${tokenId}`, refresh: `refresh-${tokenId}` };
        this.accountIdsByAccessToken.set(tokens.access, accountId);
        this.accountIdsByRefreshToken.set(tokens.refresh, accountId);
        return tokens;
    }

    private handleRequest({ route, headers, body }: RecordedRequest): Response {
        if (route === 'POST /account') {
            return buildJsonResponse(201, this.createAccount());
        }
        const accountId =
            route === 'POST /account/token'
                ? this.accountIdsByRefreshToken.get(String(body?.refresh))
                : this.accountIdsByAccessToken.get(String(headers.authorization).replace('Bearer ', ''));
        if (accountId === undefined) {
            return buildErrorResponse(401, 'token_not_valid');
        }
        if (!this.accountIds.has(accountId)) {
            return buildErrorResponse(401, 'user_not_found');
        }
        switch (route) {
            case 'POST /account/token':
                return buildJsonResponse(200, this.issueTokens(accountId));
            case 'DELETE /account':
                this.accountIds.delete(accountId);
                return new Response(null, { status: 204 });
            case 'POST /reflection':
                return buildJsonResponse(200, { text: buildAiText(body?.goal) });
            case 'POST /reflection/report':
                return new Response(null, { status: 202 });
            case 'PUT /subscription':
                return buildJsonResponse(200, this.subscription);
        }
    }
}
