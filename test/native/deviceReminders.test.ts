import { NOW } from '../support/builders';
import { createSpecMock } from '../support/nativeModules';

jest.useFakeTimers({ now: NOW });

const TIMES = [new Date('2027-01-09T20:00'), new Date('2027-01-10T20:00')];

let nativeModule;
let notifyKit;
let deviceReminders;

/** Mocks only the library's Turbo Module, so that its own validation of every parameter runs. */
function loadModules(platform) {
    nativeModule = createSpecMock().default;
    nativeModule.getConstants.mockReturnValue({ ANDROID_API_LEVEL: 36 });
    nativeModule.createChannel.mockResolvedValue();
    nativeModule.createTriggerNotification.mockResolvedValue();
    // The library reads Platform.OS when it is imported.
    jest.resetModules();
    const { NativeModules, Platform } = require('react-native');
    NativeModules.NotifeeApiModule = nativeModule;
    Platform.OS = platform;
    notifyKit = require('react-native-notify-kit');
    ({ deviceReminders } = require('../../src/native/deviceReminders'));
}

async function scheduleNotifications() {
    await deviceReminders.scheduleReminder(TIMES);
    return nativeModule.createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
        notification,
        trigger,
    }));
}

describe.each(['android', 'ios'])('on %s', platform => {
    beforeAll(() => loadModules(platform));
    beforeEach(() => jest.clearAllMocks());

    test.each([
        ['NOT_DETERMINED', false],
        ['DENIED', false],
        ['AUTHORIZED', true],
        ['PROVISIONAL', true],
    ])('requestPermission maps the status %s to %s', async (status, expectedResult) => {
        nativeModule.requestPermission.mockResolvedValue({
            authorizationStatus: notifyKit.AuthorizationStatus[status],
        });
        expect(await deviceReminders.requestPermission()).toBe(expectedResult);
    });

    test('scheduleReminder creates one notification for each time', async () => {
        expect((await scheduleNotifications()).map(({ trigger }) => new Date(trigger.timestamp))).toEqual(TIMES);
    });

    test('scheduleReminder gives each notification its own id', async () => {
        const [first, second] = await scheduleNotifications();
        expect(first.notification.id).not.toBe(second.notification.id);
    });

    test('scheduleReminder cancels the previous schedule first', async () => {
        await scheduleNotifications();
        expect(nativeModule.cancelTriggerNotifications.mock.invocationCallOrder[0]).toBeLessThan(
            nativeModule.createTriggerNotification.mock.invocationCallOrder[0],
        );
    });

    test('cancelReminder cancels the schedule', async () => {
        await deviceReminders.cancelReminder();
        expect(nativeModule.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
    });
});

describe('only on android, scheduleReminder', () => {
    beforeAll(() => loadModules('android'));

    test('uses an alarm that needs no exact-alarm permission', async () => {
        const [{ trigger }] = await scheduleNotifications();
        expect(trigger.alarmManager).toEqual({ type: notifyKit.AlarmType.SET_AND_ALLOW_WHILE_IDLE });
    });

    test('creates the channel of its notifications', async () => {
        const [{ notification }] = await scheduleNotifications();
        expect(nativeModule.createChannel).toHaveBeenCalledWith(
            expect.objectContaining({ id: notification.android.channelId }),
        );
    });
});
