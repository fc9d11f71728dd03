import Calendar from 'lucide-react-native/icons/calendar';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { DaysLeftPill } from '../../components/DaysLeftPill';
import { useAppState } from '../../context/StoreProvider';
import { countCharacters } from '../../domain/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { layoutStyles } from '../../theme/layout';

const MAX_DISPLAY_TITLE_LENGTH = 32;

export function GoalSummary(): ReactNode {
    const navigation = useAppNavigation();
    const goal = useAppState(state => state.records.goal);
    const today = useAppState(state => state.today);
    const openGoal = (): void => navigation.navigate('Goal');

    if (goal === null) {
        return (
            <Banner
                tone="primary"
                icon={Mountain}
                title="What are you working toward?"
                message="Every reflection starts from your goal."
                action={{ label: 'Set your goal', onPress: openGoal }}
            />
        );
    }
    return (
        <>
            <View style={styles.summary}>
                <AppText variant="overline" color="textPrimary" style={styles.label}>
                    Your goal
                </AppText>
                <View style={layoutStyles.spread}>
                    <AppText
                        variant={countCharacters(goal.title) > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
                        accessibilityRole="header"
                        style={layoutStyles.shrink}>
                        {goal.title}
                    </AppText>
                    <DaysLeftPill deadline={goal.deadline} />
                </View>
                <AppText variant="quote" numberOfLines={1}>
                    “{goal.why}”
                </AppText>
            </View>
            {goal.deadline < today && (
                <Banner
                    tone="neutral"
                    icon={Calendar}
                    title="Still working toward it?"
                    message="A new date gives it shape again."
                    action={{ label: 'Set a new deadline', onPress: openGoal }}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 2, marginBottom: 2 },
    label: { marginBottom: 2 },
});
