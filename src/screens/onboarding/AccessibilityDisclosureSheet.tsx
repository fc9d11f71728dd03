import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet, type SheetControlProps } from '../../components/Sheet';

interface AccessibilityDisclosureSheetProps extends SheetControlProps {
    onAccept(): void;
    onDecline(): void;
}

/** Google Play requires this disclosure, with both choices, directly before every accessibility request. */
export function AccessibilityDisclosureSheet({
    onAccept,
    onDecline,
    ...sheetProps
}: AccessibilityDisclosureSheetProps): ReactNode {
    return (
        <Sheet {...sheetProps} title="Tarn uses Android’s accessibility service">
            <AppText color="textSecondary">
                It sees which app is on screen, even while Tarn is closed, so it can cover the ones you block. It never
                reads what’s inside an app, and what it sees is never shared or sent anywhere.
            </AppText>
            <AppText variant="caption">
                On the next screen, choose Tarn and turn it on. If the switch is greyed out, open Tarn’s app info and
                choose “Allow restricted settings”. Phones with Advanced Protection may not allow it at all.
            </AppText>
            <Button label="Agree and continue" onPress={onAccept} />
            <Button label="No thanks" variant="secondary" onPress={onDecline} />
        </Sheet>
    );
}
