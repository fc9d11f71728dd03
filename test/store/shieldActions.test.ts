import { selectBlockingStatus, selectTodayUnlocks } from '../../src/store/selectors';
import { requestShieldPermission, saveAppSelection, syncShield } from '../../src/store/shieldActions';
import { NOW } from '../support/builders';
import { launchSeededStore } from '../support/launchStore';

jest.mock('../../src/store/logFailure');

describe('syncShield', () => {
    test('changes nothing when it is repeated', async () => {
        const store = await launchSeededStore({ unlocks: [{}] });
        const { shield, storage } = store.services;
        const expectedState = { ...shield.state };
        await syncShield(store);
        expect([shield.state, storage.writes]).toEqual([expectedState, []]);
    });

    test('ends a native unlock that has no record', async () => {
        const store = await launchSeededStore();
        store.services.shield.state.unlockEndsAtMs = NOW.getTime() + 60_000;
        await syncShield(store);
        expect(store.services.shield.isShielding()).toBe(true);
    });

    test('ends the active unlock when permission is revoked', async () => {
        const store = await launchSeededStore({ unlocks: [{}] });
        store.services.shield.state.permissionStatus = 'denied';
        await syncShield(store);
        expect(selectTodayUnlocks(store.getState())).toMatchObject([{ state: 'expired' }]);
    });

    test('keeps the native selection while the Android service is not running', async () => {
        const store = await launchSeededStore();
        store.services.shield.state.permissionStatus = 'not_running';
        await syncShield(store);
        expect(store.services.shield.state.appliedTokens).toBe('fake-app-tokens');
    });

    test.each(['getPermissionStatus', 'setSummary', 'applyShield', 'getActiveUnlock'])(
        'sets hasSyncFailure for as long as %s rejects',
        async method => {
            const store = await launchSeededStore();
            store.services.shield.state.errorCodes = { [method]: 'unavailable' };
            await syncShield(store);
            expect(store.getState().hasSyncFailure).toBe(true);
            store.services.shield.state.errorCodes = {};
            await syncShield(store);
            expect(store.getState().hasSyncFailure).toBe(false);
        },
    );

    test('reports tokens that the device refuses as selection_invalid', async () => {
        const store = await launchSeededStore();
        store.services.shield.state.errorCodes.applyShield = 'invalid_selection';
        await syncShield(store);
        expect(selectBlockingStatus(store.getState())).toBe('selection_invalid');
    });
});

describe('saveAppSelection', () => {
    const selection = { appTokens: 'new-tokens', appCount: 2, categoryCount: 0 };

    test('applies the shield during set-up, before any purchase', async () => {
        const store = await launchSeededStore({
            settings: { onboardingDone: false },
            subscription: { status: 'none' },
        });
        await saveAppSelection(store, selection);
        expect(store.services.shield.state.appliedTokens).toBe('new-tokens');
    });

    test('clears the shield for zero apps', async () => {
        const store = await launchSeededStore();
        await saveAppSelection(store, { ...selection, appCount: 0 });
        expect(store.services.shield.isShielding()).toBe(false);
    });

    test('turns blocking on again after an invalid selection', async () => {
        const store = await launchSeededStore();
        store.setState({ isSelectionInvalid: true });
        await saveAppSelection(store, selection);
        expect(selectBlockingStatus(store.getState())).toBe('on');
    });
});

test.each([
    ['granted', true],
    ['denied', false],
] as const)('after requestShieldPermission resolves %s, isShielding is %s', async (response, expectedResult) => {
    const store = await launchSeededStore();
    const { shield } = store.services;
    shield.state.permissionStatus = 'denied';
    await syncShield(store);
    shield.state.permissionResponse = response;
    expect(await requestShieldPermission(store)).toBe(response);
    expect(shield.isShielding()).toBe(expectedResult);
});
