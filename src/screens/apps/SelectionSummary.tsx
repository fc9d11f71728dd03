import Camera from 'lucide-react-native/icons/camera';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import type { AppSelection } from '../../domain/entities';
import { formatSelection } from '../../domain/formatting';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';

const NARROW_WINDOW_WIDTH = 380;

interface SelectionSummaryProps {
    /** Null when nothing is selected. */
    selection: AppSelection | null;
    hasPermission: boolean;
}

export function SelectionSummary({ selection, hasPermission }: SelectionSummaryProps): ReactNode {
    const isWindowShort = useIsWindowShort();
    const canBlock = selection !== null && hasPermission;
    const caption = selection ? 'Each one will ask for a reflection first.' : 'One or two is a good start.';
    const badgeSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 36 : 46;
    return (
        <View style={styles.summary}>
            {!isWindowShort && (
                <View style={styles.badges}>
                    <IconBadge icon={MessageCircle} size={badgeSize} />
                    <IconBadge icon={Play} size={badgeSize} />
                    <IconBadge
                        icon={canBlock ? ShieldCheck : Shield}
                        tone={canBlock ? 'primary' : 'neutral'}
                        size={badgeSize * 1.65}
                    />
                    <IconBadge icon={Camera} size={badgeSize} />
                    <IconBadge icon={Gamepad2} size={badgeSize} />
                </View>
            )}
            <AppText variant="title" isCentered>
                {selection ? formatSelection(selection) : 'No apps blocked yet'}
            </AppText>
            <AppText variant="caption" isCentered>
                {hasPermission ? caption : 'Blocking is off.'}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 6, paddingBottom: 16 },
    badges: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 9,
        marginTop: 22,
        marginBottom: 18,
    },
});
