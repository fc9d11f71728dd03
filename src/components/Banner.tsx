import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { PANEL_PADDING, RADII } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

export interface BannerProps {
    tone: Tone;
    icon: LucideIcon;
    title: string;
    message?: string;
    action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
    const { colors } = useTheme();
    const { foreground, background } = TONE_COLORS[tone];
    return (
        <View style={[styles.banner, { backgroundColor: colors[background] }]}>
            <View style={styles.icon}>
                <Icon icon={icon} color={foreground} />
            </View>
            <View style={styles.texts}>
                <AppText variant="heading" color={foreground}>
                    {title}
                </AppText>
                {message !== undefined && (
                    <AppText variant="caption" color="textPrimary">
                        {message}
                    </AppText>
                )}
                {action && (
                    <View style={styles.action}>
                        <TextLink {...action} color={foreground} />
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        gap: 10,
        paddingHorizontal: PANEL_PADDING,
        paddingVertical: 13,
        borderRadius: RADII.panel,
    },
    icon: { paddingTop: 2 },
    texts: { flex: 1, gap: 2 },
    action: { paddingTop: 8, paddingBottom: 2 },
});
