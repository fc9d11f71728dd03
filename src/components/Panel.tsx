import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import type { ColorName } from '../theme/colors';
import { PANEL_PADDING, RADII } from '../theme/layout';

export function Panel({
    borderColor = 'outline',
    style,
    ...viewProps
}: ViewProps & { borderColor?: ColorName }): ReactNode {
    const { colors } = useTheme();
    return (
        <View
            style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors[borderColor] }, style]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    panel: {
        gap: 10,
        paddingHorizontal: PANEL_PADDING,
        paddingVertical: 14,
        borderRadius: RADII.panel,
        borderWidth: 1,
    },
});
