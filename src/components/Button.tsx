import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import type { ColorName } from '../theme/colors';
import { layoutStyles, MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// A local save finishes sooner than this, and a spinner for it would only flicker.
const SPINNER_DELAY_MS = 200;

type ButtonVariant = 'primary' | 'secondary' | 'warning' | 'danger' | 'plain' | 'link';

const APPEARANCES: Record<ButtonVariant | 'disabled', { text: ColorName; fill?: ColorName; border?: ColorName }> = {
    primary: { text: 'onPrimary', fill: 'primary' },
    secondary: { text: 'textPrimary', fill: 'surfaceRaised', border: 'outline' },
    warning: { text: 'background', fill: 'warning' },
    danger: { text: 'background', fill: 'danger' },
    plain: { text: 'textSecondary' },
    link: { text: 'primary' },
    disabled: { text: 'textSecondary', border: 'controlOutline' },
};

interface ButtonProps {
    label: string;
    /** While a returned promise is pending, the button ignores taps. */
    onPress(): unknown;
    variant?: ButtonVariant;
    icon?: LucideIcon;
    /** Replaces `label` while the spinner shows. */
    busyLabel?: string;
    /** Disables the button. Screen readers speak it; the screen must show it as well. */
    disabledReason?: string | null;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    busyLabel = label,
    disabledReason,
}: ButtonProps): ReactNode {
    const { colors } = useTheme();
    const isRunning = useRef(false);
    const [isBusy, setIsBusy] = useState(false);
    const isDisabled = Boolean(disabledReason);
    const { text, fill, border } = APPEARANCES[isDisabled ? 'disabled' : variant];
    const hasShape = Boolean(fill ?? border);
    const visibleIcon = isDisabled ? Lock : icon;
    const visibleLabel = isBusy ? busyLabel : label;

    async function handlePress(): Promise<void> {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        const spinnerTimer = setTimeout(() => setIsBusy(true), SPINNER_DELAY_MS);
        try {
            await onPress();
        } finally {
            clearTimeout(spinnerTimer);
            isRunning.current = false;
            setIsBusy(false);
        }
    }

    return (
        <Touchable
            accessibilityLabel={visibleLabel}
            accessibilityHint={disabledReason ?? undefined}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={handlePress}
            style={[
                styles.button,
                hasShape && styles.shaped,
                fill && { backgroundColor: colors[fill] },
                border && [styles.bordered, { borderColor: colors[border] }],
                isDisabled && styles.disabled,
            ]}>
            {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
            {!isBusy && visibleIcon && <Icon icon={visibleIcon} size={16} color={text} />}
            <AppText variant={hasShape ? 'heading' : 'label'} color={text} isCentered style={layoutStyles.shrink}>
                {visibleLabel}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: RADII.control,
    },
    shaped: { minHeight: 54 },
    bordered: { borderWidth: 1 },
    disabled: { borderStyle: 'dashed' },
});
