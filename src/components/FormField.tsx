import { use, useRef, useState, type ReactNode, type Ref, type RefObject } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import { countCharacters } from '../domain/text';
import { validateText, type TextRule } from '../domain/validation';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { GAP, layoutStyles, PANEL_PADDING, RADII } from '../theme/layout';
import { FONTS, MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { KeepVisibleContext } from './ScreenScrollView';

interface FormFieldProps {
    label: string;
    labelVariant?: 'overline' | 'title';
    value: string;
    onChangeText(value: string): void;
    rule: TextRule;
    /** Text that is too short is reported only after a submit. Text that is too long is reported at once. */
    wasSubmitted: boolean;
    placeholder: string;
    hint?: string;
    isSingleLine?: boolean;
    /** The return key focuses this input. Without one, it closes the keyboard. */
    nextInput?: RefObject<TextInput | null>;
    ref?: Ref<TextInput>;
}

export function FormField({
    label,
    labelVariant = 'overline',
    rule,
    wasSubmitted,
    hint,
    isSingleLine,
    nextInput,
    ...inputProps
}: FormFieldProps): ReactNode {
    const { colors } = useTheme();
    const keepVisible = use(KeepVisibleContext);
    const inputArea = useRef<View>(null);
    const [isFocused, setIsFocused] = useState(false);
    const length = countCharacters(inputProps.value);
    const isTooLong = length > rule.maxLength;
    const errorMessage = wasSubmitted || isTooLong ? validateText(inputProps.value, rule) : null;
    const validBorderColor = isFocused ? colors.primary : colors.controlOutline;

    useAnnouncement(errorMessage);

    function handleFocusChange(hasFocus: boolean): void {
        setIsFocused(hasFocus);
        keepVisible?.(hasFocus ? inputArea.current : null);
    }

    return (
        <View style={styles.field}>
            <AppText variant={labelVariant}>{label}</AppText>
            <View ref={inputArea} collapsable={false} style={styles.inputArea}>
                {/* No `maxLength`: it counts UTF-16 units and would silently cut pasted text. */}
                <TextInput
                    {...inputProps}
                    accessibilityLabel={label}
                    accessibilityHint={errorMessage ?? hint}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    multiline={!isSingleLine}
                    placeholderTextColor={colors.textSecondary}
                    cursorColor={colors.primary}
                    returnKeyType={nextInput ? 'next' : 'done'}
                    submitBehavior={nextInput ? 'submit' : 'blurAndSubmit'}
                    onSubmitEditing={() => nextInput?.current?.focus()}
                    onFocus={() => handleFocusChange(true)}
                    onBlur={() => handleFocusChange(false)}
                    style={[
                        fieldStyles.box,
                        styles.input,
                        !isSingleLine && styles.multiline,
                        {
                            color: colors.textPrimary,
                            backgroundColor: colors.surface,
                            borderColor: errorMessage ? colors.danger : validBorderColor,
                        },
                    ]}
                />
            </View>
            <View style={styles.details}>
                <AppText variant="caption" color={errorMessage ? 'danger' : 'textSecondary'} style={layoutStyles.fill}>
                    {errorMessage ?? hint}
                </AppText>
                {(isFocused || isTooLong) && (
                    <AppText variant="caption" color={isTooLong ? 'danger' : 'textSecondary'}>
                        {length} / {rule.maxLength}
                    </AppText>
                )}
            </View>
        </View>
    );
}

/** For a control that has to look like a text field. */
export const fieldStyles = StyleSheet.create({
    box: {
        minHeight: 54,
        paddingHorizontal: PANEL_PADDING,
        paddingVertical: 14,
        borderRadius: RADII.control,
        borderWidth: 1.5,
    },
});

const styles = StyleSheet.create({
    field: { gap: 8 },
    // Includes one line of the details. All of them, at a large text size, would push the input out of view.
    inputArea: { paddingBottom: 24, marginBottom: -24 },
    input: { fontFamily: FONTS.sans, fontSize: 16 },
    multiline: { minHeight: 98, maxHeight: 168, lineHeight: 23, textAlignVertical: 'top' },
    details: { minHeight: 18, flexDirection: 'row', gap: GAP, marginTop: -2 },
});
