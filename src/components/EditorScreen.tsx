import type { PropsWithChildren, ReactNode } from 'react';
import { useSetupFlow } from '../hooks/useSetupFlow';
import { AppText } from './AppText';
import { Button } from './Button';
import { DismissButton } from './DismissButton';
import { ErrorBanner } from './ErrorBanner';
import { Screen } from './Screen';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';

interface EditorScreenProps extends PropsWithChildren {
    setupStepNumber: 1 | 2 | 3;
    hasUnsavedChanges: boolean;
    errorMessage: string | null;
    saveLabel: string;
    /** True while the screen's content holds the primary button. */
    isSaveSecondary?: boolean;
    onSave(): unknown;
}

/** The frame of Goal, Apps and Limits, during set-up and afterwards. */
export function EditorScreen({
    setupStepNumber,
    hasUnsavedChanges,
    errorMessage,
    saveLabel,
    isSaveSecondary,
    onSave,
    children,
}: EditorScreenProps): ReactNode {
    const { isSetup } = useSetupFlow();
    return (
        <>
            <Screen
                headerStart={<DismissButton />}
                headerEnd={isSetup && <AppText variant="caption">Set-up {setupStepNumber} of 3</AppText>}
                footer={
                    <>
                        <ErrorBanner title="Not saved" message={errorMessage} />
                        <Button
                            label={saveLabel}
                            variant={isSaveSecondary ? 'secondary' : 'primary'}
                            onPress={onSave}
                        />
                    </>
                }>
                {children}
            </Screen>
            <UnsavedChangesSheet hasUnsavedChanges={hasUnsavedChanges} />
        </>
    );
}
