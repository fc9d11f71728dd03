import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import type { ColorName } from '../theme/colors';
import { FONTS } from '../theme/typography';
import { AppText } from './AppText';

interface MetricProps {
    value: string | number;
    /** Follows the value directly, so it starts with a space unless it is a sign such as "%". */
    suffix?: string;
    color?: ColorName;
}

/** One text element, so that a screen reader speaks the value with its unit. */
export function Metric({ value, suffix, color }: MetricProps): ReactNode {
    const { colors } = useTheme();
    return (
        <AppText variant="metric" color={color}>
            {value}
            <Text style={[styles.suffix, { color: colors.textSecondary }]}>{suffix}</Text>
        </AppText>
    );
}

const styles = StyleSheet.create({
    // No line height: on Android, that of a nested text applies to the whole line and would clip the value.
    suffix: { fontFamily: FONTS.sansMedium, fontSize: 14, letterSpacing: 0 },
});
