import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Row, type RowProps } from '../../components/Row';
import { useTheme } from '../../context/ThemeProvider';

interface SwitchRowProps extends Pick<RowProps, 'icon' | 'title'> {
    isOn: boolean;
    onChange(isOn: boolean): Promise<void>;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
    const { colors } = useTheme();
    // A controlled switch jumps back unless it gets the new value at once. It reverts if `onChange` stores nothing.
    const [pendingValue, setPendingValue] = useState<boolean>();

    async function changeValue(value: boolean): Promise<void> {
        setPendingValue(value);
        await onChange(value);
        setPendingValue(undefined);
    }

    // A native switch ignores `hitSlop`, so the whole row is its touch target.
    return (
        <Pressable accessible={false} focusable={false} onPress={() => changeValue(!isOn)}>
            <Row
                {...rowProps}
                accessory={
                    <Switch
                        accessibilityLabel={rowProps.title}
                        value={pendingValue ?? isOn}
                        onValueChange={changeValue}
                        style={styles.switch}
                        thumbColor={colors.controlThumb}
                        trackColor={{ false: colors.controlOutline, true: colors.primary }}
                    />
                }
            />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    switch: { alignSelf: 'center' },
});
