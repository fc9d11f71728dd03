import notifications, { AlarmType, AuthorizationStatus, TriggerType } from 'react-native-notify-kit';
import { getLocalDate } from '../domain/dates';
import type { Reminders } from '../services/Reminders';
import { COLORS } from '../theme/colors';

const CHANNEL_ID = 'effort-reminder';

async function scheduleNotification(time: Date): Promise<void> {
    await notifications.createTriggerNotification(
        {
            id: `${CHANNEL_ID}-${getLocalDate(time)}`,
            // A lock screen shows this text to anyone, so it does not name the goal.
            title: 'How hard did you work today?',
            body: 'Set today’s effort. It takes a second.',
            android: {
                channelId: CHANNEL_ID,
                smallIcon: 'ic_notification',
                color: COLORS.light.primary,
                pressAction: { id: 'default' },
            },
            ios: { sound: 'default' },
        },
        {
            type: TriggerType.TIMESTAMP,
            timestamp: time.getTime(),
            // An inexact alarm needs no special permission on Android.
            alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
    );
}

export const deviceReminders: Reminders = {
    async requestPermission() {
        const { authorizationStatus } = await notifications.requestPermission();
        return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async scheduleReminder(times) {
        await notifications.createChannel({ id: CHANNEL_ID, name: 'Effort reminder' });
        await notifications.cancelTriggerNotifications();
        await Promise.all(times.map(scheduleNotification));
    },
    cancelReminder: () => notifications.cancelTriggerNotifications(),
};
