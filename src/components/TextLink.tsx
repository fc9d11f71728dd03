import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { TEXT_STYLES } from '../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TOUCH_PADDING = (MIN_TOUCH_SIZE - TEXT_STYLES.link.lineHeight) / 2;

interface TextLinkProps {
    label: string;
    onPress(): void;
    color?: ColorName;
}

/** Takes one line of the layout, with a touch target of full size. */
export function TextLink({ label, onPress, color = 'textSecondary' }: TextLinkProps): ReactNode {
    return (
        <Touchable accessibilityLabel={label} onPress={onPress} style={styles.link}>
            <AppText variant="link" color={color}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: {
        paddingVertical: TOUCH_PADDING,
        marginVertical: -TOUCH_PADDING,
        paddingHorizontal: 6,
        marginHorizontal: -6,
    },
});
