import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mountain from 'lucide-react-native/icons/mountain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeProvider';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RADII } from '../../theme/layout';

const SHORTCUTS = [
    { route: 'Stats', icon: ChartColumn },
    { route: 'Goal', icon: Mountain },
    { route: 'Apps', icon: LayoutGrid },
    { route: 'Limits', icon: SlidersHorizontal },
] as const;

export function ShortcutButtons(): ReactNode {
    const { colors } = useTheme();
    const navigation = useAppNavigation();
    return (
        <View style={styles.buttons}>
            {SHORTCUTS.map(({ route, icon }) => (
                <Touchable
                    key={route}
                    accessibilityLabel={route}
                    onPress={() => navigation.navigate(route)}
                    style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
                    <Icon icon={icon} size={20} />
                    <AppText variant="smallLabel">{route}</AppText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: {
        flexGrow: 1,
        minWidth: 62,
        alignItems: 'center',
        gap: 1,
        padding: 9,
        borderRadius: RADII.panel,
        borderWidth: 1,
    },
});
