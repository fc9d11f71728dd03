import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, REDUCED_MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
    ref?: Ref<Text>;
}

const SECONDARY_VARIANTS: TextVariant[] = ['quote', 'caption', 'axis', 'overline'];

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: AppTextProps): ReactNode {
    const { colors } = useTheme();
    const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
    return (
        <Text
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
            style={[styles[variant], { color: colors[color ?? defaultColor] }, isCentered && styles.centered, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    ...TEXT_STYLES,
    centered: { textAlign: 'center' },
});
