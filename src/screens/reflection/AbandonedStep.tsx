import { useIsFocused } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { GateScreen } from '../../components/GateScreen';
import { IconBadge } from '../../components/IconBadge';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ABANDONMENT_TIMEOUT_MINUTES } from '../../domain/reflection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layoutStyles } from '../../theme/layout';

export function AbandonedStep({ onRestart }: { onRestart(): void }): ReactNode {
    // An emergency unlock also abandons the reflection, while this screen is below Emergency.
    useAnnouncement(useIsFocused() ? 'This reflection has timed out.' : null);
    return (
        <GateScreen footer={<Button label="Start again" onPress={onRestart} />}>
            <View style={layoutStyles.centered}>
                <IconBadge icon={Hourglass} size={76} />
                <ScreenTitle
                    isCentered
                    title="This reflection has timed out."
                    subtitle={`${ABANDONMENT_TIMEOUT_MINUTES} minutes passed without a choice, so nothing was counted. Your answers are still here.`}
                />
            </View>
        </GateScreen>
    );
}
