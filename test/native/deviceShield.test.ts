import { deviceShield } from '../../src/native/deviceShield';
import NativeShield from '../../src/native/specs/NativeTarnShield';
import { SHIELD_ERROR_CODES } from '../../src/services/ShieldController';
import { NOW, TODAY } from '../support/builders';
import { buildNativeError } from '../support/nativeModules';

jest.mock('../../src/native/specs/NativeTarnShield', () => require('../support/nativeModules').createSpecMock());

const SUMMARY = { goalTitle: 'Finish thesis', deadline: TODAY, dailyOpenLimit: 3, openCount: 1, openCountDate: TODAY };

beforeEach(() => jest.resetAllMocks());

describe.each([
    ['getPermissionStatus', [], [], 'not_running'],
    ['requestPermission', [], [], 'granted'],
    ['openPermissionSettings', [], [], undefined],
    ['hasUsageAccess', [], [], false],
    ['openUsageAccessSettings', [], [], undefined],
    ['pickApps', ['tokens'], ['tokens'], { appTokens: 'new', appCount: 1, categoryCount: 0 }],
    ['setSummary', [{ ...SUMMARY, entitlementEndsAt: null }], [SUMMARY], undefined],
    ['applyShield', ['tokens'], ['tokens'], undefined],
    ['liftShield', [NOW], [NOW.getTime()], undefined],
    ['getActiveUnlock', [], [], { remainingMs: 500 }],
    ['endUnlock', [], [], undefined],
    ['clearShield', [], [], undefined],
    ['deleteState', [], [], undefined],
    ['consumeReflectionRequest', [], [], true],
    ['openRequestedApp', [], [], true],
    ['getUsageReport', [TODAY], [TODAY], 0],
])('%s', (method, parameters, expectedParameters, nativeResult) => {
    test('delegates to the native method', async () => {
        NativeShield[method].mockResolvedValue(nativeResult);
        expect(await deviceShield[method](...parameters)).toBe(nativeResult);
        expect(NativeShield[method].mock.calls).toEqual([expectedParameters]);
    });

    test('rejects with ShieldError', async () => {
        NativeShield[method].mockRejectedValue(buildNativeError('storage_failed'));
        await expect(deviceShield[method](...parameters)).rejects.toMatchObject({ name: 'ShieldError' });
    });
});

test('setSummary passes the entitlement end in epoch milliseconds', async () => {
    NativeShield.setSummary.mockResolvedValue();
    await deviceShield.setSummary({ ...SUMMARY, entitlementEndsAt: NOW.toISOString() });
    expect(NativeShield.setSummary).toHaveBeenCalledWith({ ...SUMMARY, entitlementEndsAtMs: NOW.getTime() });
});

test.each(['pickApps', 'getActiveUnlock', 'getUsageReport'])('%s converts undefined to null', async method => {
    NativeShield[method].mockResolvedValue(undefined);
    expect(await deviceShield[method]()).toBeNull();
});

test.each(SHIELD_ERROR_CODES)('keeps the error code %s', async code => {
    NativeShield.applyShield.mockRejectedValue(buildNativeError(code));
    await expect(deviceShield.applyShield('tokens')).rejects.toMatchObject({ code });
});

test.each([buildNativeError('EUNSPECIFIED'), new Error('No code'), null])('maps %s to unavailable', async error => {
    NativeShield.applyShield.mockRejectedValue(error);
    await expect(deviceShield.applyShield('tokens')).rejects.toMatchObject({ code: 'unavailable' });
});
