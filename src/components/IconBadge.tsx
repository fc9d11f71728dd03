import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { Icon } from './Icon';

interface IconBadgeProps {
    icon: LucideIcon;
    tone?: Tone;
    size?: number;
}

export function IconBadge({ icon, tone = 'neutral', size = 34 }: IconBadgeProps): ReactNode {
    const { colors } = useTheme();
    const { foreground, background } = TONE_COLORS[tone];
    return (
        <View
            style={[
                styles.badge,
                { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] },
            ]}>
            <Icon icon={icon} size={Math.max(18, size * 0.44)} color={foreground} />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center' },
});
