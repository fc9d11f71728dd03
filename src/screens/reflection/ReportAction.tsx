import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { TextLink } from '../../components/TextLink';
import { useActionRunner } from '../../hooks/useActionRunner';
import { layoutStyles } from '../../theme/layout';

export function ReportAction({ text }: { text: string }): ReactNode {
    const { errorMessage, runAction } = useActionRunner();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const [isReported, setIsReported] = useState(false);
    const closeSheet = (): void => setIsSheetVisible(false);

    function sendReport(): Promise<void> {
        return runAction(async store => {
            await store.api.reportReflection(text);
            setIsReported(true);
            closeSheet();
        });
    }

    return (
        <View style={layoutStyles.spread}>
            <AppText variant="caption">Written by AI</AppText>
            {isReported ? (
                <AppText variant="caption">Reported. Thank you.</AppText>
            ) : (
                <TextLink label="Report" onPress={() => setIsSheetVisible(true)} />
            )}
            <Sheet isVisible={isSheetVisible} title="Report this reflection?" onClose={closeSheet}>
                <AppText color="textSecondary">
                    Its text is emailed to the Tarn team for review. It may quote your goal and your answers. Nothing
                    else is included.
                </AppText>
                <ErrorBanner title="Not sent" message={errorMessage} />
                <Button label="Send report" busyLabel="Sending…" onPress={sendReport} />
                <Button label="Cancel" variant="plain" onPress={closeSheet} />
            </Sheet>
        </View>
    );
}
