import Receipt from 'lucide-react-native/icons/receipt';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { LinkRow } from '../../components/LinkRow';
import { Sheet } from '../../components/Sheet';
import { useAppState } from '../../context/StoreProvider';
import { useActionRunner } from '../../hooks/useActionRunner';
import { deleteAllData } from '../../store/deletionActions';

export function DeleteDataRow(): ReactNode {
    const { errorMessage, runAction } = useActionRunner();
    const deletionStep = useAppState(state => state.records.settings.deletionStep);
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const closeSheet = (): void => setIsSheetVisible(false);

    async function confirmDeletion(): Promise<void> {
        await runAction(deleteAllData);
        // Success removes this screen. A failure must be seen, even if the sheet was closed in the meantime.
        setIsSheetVisible(true);
    }

    return (
        <>
            <LinkRow icon={Trash2} tone="danger" title="Delete all data" onPress={() => setIsSheetVisible(true)} />
            <Sheet isVisible={isSheetVisible} title="Delete all data?" onClose={closeSheet}>
                <AppText color="textSecondary">
                    This deletes your goal, reflections, record and account, and unblocks your apps. It can’t be undone.
                </AppText>
                <Banner
                    tone="neutral"
                    icon={Receipt}
                    title="Store billing continues"
                    message="To stop paying, cancel your plan in your app store’s subscriptions."
                />
                <ErrorBanner
                    title={deletionStep === null ? 'Nothing was deleted' : 'Deletion isn’t finished'}
                    message={errorMessage}
                />
                <Button
                    label={errorMessage === null ? 'Delete everything' : 'Try again'}
                    busyLabel="Deleting…"
                    variant="danger"
                    onPress={confirmDeletion}
                />
                <Button label={deletionStep === null ? 'Cancel' : 'Close'} variant="plain" onPress={closeSheet} />
            </Sheet>
        </>
    );
}
