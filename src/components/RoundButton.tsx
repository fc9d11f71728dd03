import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { RADII } from '../theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
    icon: LucideIcon;
    accessibilityLabel: string;
    onPress(): void;
    /** The large size is for use on a panel. */
    isLarge?: boolean;
    disabledReason?: string;
}

export function RoundButton({ icon, isLarge, disabledReason, ...touchableProps }: RoundButtonProps): ReactNode {
    const { colors } = useTheme();
    const isDisabled = disabledReason !== undefined;
    const size = isLarge ? 56 : 44;
    const backgroundColor = isLarge && !isDisabled ? colors.surfaceRaised : colors.surface;
    return (
        <Touchable
            {...touchableProps}
            accessibilityHint={disabledReason}
            disabled={isDisabled}
            hitSlop={4}
            style={[styles.button, { width: size, height: size, backgroundColor, borderColor: colors.outline }]}>
            <Icon icon={icon} size={20} color={isDisabled ? 'controlOutline' : 'textPrimary'} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round, borderWidth: 1 },
});
