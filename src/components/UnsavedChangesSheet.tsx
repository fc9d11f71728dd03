import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface UnsavedChangesSheetProps {
    hasUnsavedChanges: boolean;
    title?: string;
}

/** Asks before any navigation removes the screen while `hasUnsavedChanges` is true. */
export function UnsavedChangesSheet({
    hasUnsavedChanges,
    title = 'Discard your changes?',
}: UnsavedChangesSheetProps): ReactNode {
    const navigation = useAppNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    const closeSheet = (): void => setBlockedAction(null);

    usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

    function discardChanges(): void {
        closeSheet();
        if (blockedAction !== null) {
            navigation.dispatch(blockedAction);
        }
    }

    return (
        <Sheet isVisible={blockedAction !== null} title={title} onClose={closeSheet}>
            <AppText color="textSecondary">What you entered hasn’t been saved.</AppText>
            <Button label="Keep editing" onPress={closeSheet} />
            <Button label="Discard" variant="secondary" onPress={discardChanges} />
        </Sheet>
    );
}
