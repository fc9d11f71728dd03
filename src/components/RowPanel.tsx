import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { Panel } from './Panel';

/** A panel of rows with a separator between them. */
export function RowPanel({ children }: PropsWithChildren): ReactNode {
    const { colors } = useTheme();
    return (
        <Panel style={styles.panel}>
            {Children.map(children, (row, index) => (
                <View style={index > 0 && [styles.separator, { borderColor: colors.outline }]}>{row}</View>
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: 0, paddingVertical: 0 },
    separator: { borderTopWidth: 1 },
});
