import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { SessionTokens, TokenStore } from '../services/Services';

const SERVICE = 'com.tarnapp.session';

export const keychainTokenStore: TokenStore = {
    async getTokens() {
        const credentials = await getGenericPassword({ service: SERVICE });
        return credentials ? (JSON.parse(credentials.password) as SessionTokens) : null;
    },
    async setTokens(tokens) {
        await setGenericPassword('anonymous', JSON.stringify(tokens), {
            service: SERVICE,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
    },
    async deleteTokens() {
        await resetGenericPassword({ service: SERVICE });
    },
};
