import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GateScreen } from '../../components/GateScreen';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layoutStyles } from '../../theme/layout';

export function LoadingStep(): ReactNode {
    useAnnouncement('Your reflection is on its way.');
    return (
        <GateScreen hasLandscape>
            <View style={[layoutStyles.centered, styles.content]}>
                <LoadingIndicator accessibilityLabel="Writing your reflection" />
                <AppText variant="title" accessibilityRole="header" isCentered>
                    Take one slow breath.
                </AppText>
                <AppText color="textSecondary" isCentered>
                    Your reflection is on its way.
                </AppText>
            </View>
        </GateScreen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: 24, paddingBottom: 100 },
});
