import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '../../components/ErrorBanner';
import { LinkRow } from '../../components/LinkRow';
import { RowPanel } from '../../components/RowPanel';
import { useAppState, useServices } from '../../context/StoreProvider';
import { getLocalTime, parseLocalDate } from '../../domain/dates';
import { formatClockTime } from '../../domain/formatting';
import { useActionRunner } from '../../hooks/useActionRunner';
import { saveReminder } from '../../store/reminderActions';
import { SwitchRow } from './SwitchRow';

export function ReminderPanel(): ReactNode {
    const { DateTimePicker } = useServices();
    const { errorMessage, runAction } = useActionRunner();
    const { reminderEnabled, reminderTime } = useAppState(state => state.records.settings);
    const today = useAppState(state => state.today);
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const reminderInstant = parseLocalDate(today, reminderTime);

    function confirmTime(time: Date): void {
        setIsPickerVisible(false);
        runAction(store => saveReminder(store, { reminderTime: getLocalTime(time) }));
    }

    return (
        <>
            <RowPanel>
                <SwitchRow
                    icon={Bell}
                    title="Ask for my effort"
                    isOn={reminderEnabled}
                    onChange={isOn => runAction(store => saveReminder(store, { reminderEnabled: isOn }))}
                />
                <LinkRow
                    icon={Clock}
                    title="Time"
                    value={formatClockTime(reminderInstant)}
                    onPress={() => setIsPickerVisible(true)}
                />
            </RowPanel>
            <ErrorBanner title="Reminder not set" message={errorMessage} />
            <DateTimePicker
                isVisible={isPickerVisible}
                mode="time"
                title="Reminder time"
                value={reminderInstant}
                onConfirm={confirmTime}
                onCancel={() => setIsPickerVisible(false)}
            />
        </>
    );
}
