import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useAppState } from '../../context/StoreProvider';
import { addLocalDays } from '../../domain/dates';
import { formatFullDate } from '../../domain/formatting';
import { TRIAL_DAY_COUNT } from '../../domain/subscription';

export function OfferSummary({ hasTrial }: { hasTrial: boolean }): ReactNode {
    const today = useAppState(state => state.today);
    return (
        <View>
            <AppText variant="display" accessibilityRole="header" style={styles.title}>
                {hasTrial ? `Try it free for ${TRIAL_DAY_COUNT}\u00A0days.` : 'Keep your goal in view.'}
            </AppText>
            <Row icon={LockOpen} tone="primary" title="Today" detail="Blocking and reflections start." />
            {hasTrial ? (
                <Row
                    icon={CalendarCheck}
                    title={formatFullDate(addLocalDays(today, TRIAL_DAY_COUNT))}
                    detail="Your plan begins. Cancel any time before."
                />
            ) : (
                <Row icon={CalendarCheck} title="Cancel any time" detail="Your goal and your record stay yours." />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    title: { marginBottom: 8 },
});
