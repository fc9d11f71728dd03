import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { layoutStyles } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
    label: string;
    icon?: LucideIcon;
    tone?: Tone;
}

export function Pill({ label, icon, tone = 'neutral' }: PillProps): ReactNode {
    const { colors } = useTheme();
    const { foreground, background } = TONE_COLORS[tone];
    return (
        <View style={[styles.pill, { backgroundColor: colors[background] }]}>
            {icon && <Icon icon={icon} size={14} color={foreground} />}
            <AppText variant="smallLabel" color={foreground} style={layoutStyles.shrink}>
                {label}
            </AppText>
        </View>
    );
}

export function PillButton({ onPress, ...pillProps }: PillProps & { onPress(): void }): ReactNode {
    return (
        <Touchable accessibilityLabel={pillProps.label} onPress={onPress} style={styles.touchTarget}>
            <Pill {...pillProps} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 11,
        paddingVertical: 6,
        borderRadius: 24,
    },
    touchTarget: { paddingVertical: 9, marginVertical: -9 },
});
