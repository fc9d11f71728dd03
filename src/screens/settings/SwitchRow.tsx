import { useState, type ReactNode } from 'react';
import { Switch } from 'react-native';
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

    return (
        <Row
            {...rowProps}
            accessory={
                <Switch
                    accessibilityLabel={rowProps.title}
                    value={pendingValue ?? isOn}
                    onValueChange={changeValue}
                    hitSlop={12}
                    thumbColor={colors.controlThumb}
                    trackColor={{ false: colors.controlOutline, true: colors.primary }}
                />
            }
        />
    );
}
