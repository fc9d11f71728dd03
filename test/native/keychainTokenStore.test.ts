import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychainTokenStore } from '../../src/native/keychainTokenStore';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
}));

const TOKENS = { access: 'access-token', refresh: 'refresh-token' };

beforeEach(() => {
    const credentialsByService = new Map();
    getGenericPassword.mockImplementation(async ({ service }) => credentialsByService.get(service) ?? false);
    resetGenericPassword.mockImplementation(async ({ service }) => credentialsByService.delete(service));
    setGenericPassword.mockImplementation(async (username, password, { service }) => {
        credentialsByService.set(service, { username, password });
    });
});

test('getTokens resolves null without an entry', async () => {
    expect(await keychainTokenStore.getTokens()).toBeNull();
});

test('getTokens resolves what setTokens stored', async () => {
    await keychainTokenStore.setTokens(TOKENS);
    expect(await keychainTokenStore.getTokens()).toEqual(TOKENS);
});

test('deleteTokens removes the entry', async () => {
    await keychainTokenStore.setTokens(TOKENS);
    await keychainTokenStore.deleteTokens();
    expect(await keychainTokenStore.getTokens()).toBeNull();
});

test('setTokens binds the entry to this device', async () => {
    await keychainTokenStore.setTokens(TOKENS);
    const [, , { accessible }] = setGenericPassword.mock.lastCall;
    expect(accessible).toMatch(/ThisDeviceOnly$/);
});
