import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme/layout';
import { AppText } from './AppText';

interface ScreenTitleProps {
    title: string;
    subtitle?: string;
    isCentered?: boolean;
}

export function ScreenTitle({ title, subtitle, isCentered }: ScreenTitleProps): ReactNode {
    return (
        <View style={[styles.container, subtitle !== undefined && styles.withSubtitle]}>
            <AppText variant="display" accessibilityRole="header" isCentered={isCentered}>
                {title}
            </AppText>
            {subtitle !== undefined && (
                <AppText color="textSecondary" isCentered={isCentered}>
                    {subtitle}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignSelf: 'stretch', gap: GAP, marginTop: 16, marginBottom: 4 },
    withSubtitle: { marginBottom: GAP },
});
