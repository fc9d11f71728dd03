import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { GAP, layoutStyles } from '../theme/layout';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export interface RowProps {
    /** An element replaces the badge. */
    icon: LucideIcon | ReactElement;
    tone?: Tone;
    title: string;
    detail?: string;
    /** Follows the title, and moves below it when both do not fit. */
    value?: string;
    accessory?: ReactNode;
}

export function Row({ icon, tone, title, detail, value, accessory }: RowProps): ReactNode {
    return (
        <View style={styles.row}>
            {'props' in icon ? icon : <IconBadge icon={icon} tone={tone} />}
            <View style={[layoutStyles.fill, layoutStyles.spread, styles.texts]}>
                <View style={layoutStyles.shrink}>
                    <AppText variant="label" color={tone === 'danger' ? 'danger' : 'textPrimary'}>
                        {title}
                    </AppText>
                    {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
                </View>
                {value !== undefined && (
                    <AppText color="textSecondary" numberOfLines={2} style={styles.value}>
                        {value}
                    </AppText>
                )}
            </View>
            {accessory}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 10 },
    texts: { columnGap: 8, rowGap: 0 },
    value: { flexShrink: 1, fontSize: 14 },
});
