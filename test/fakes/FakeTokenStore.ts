import type { SessionTokens, TokenStore } from '../../src/services/Services';

export class FakeTokenStore implements TokenStore {
    constructor(public tokens: SessionTokens | null = null) {}

    async getTokens(): Promise<SessionTokens | null> {
        return this.tokens;
    }

    async setTokens(tokens: SessionTokens): Promise<void> {
        this.tokens = tokens;
    }

    async deleteTokens(): Promise<void> {
        this.tokens = null;
    }
}
