import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import { Panel } from '../../components/Panel';
import { PermissionBanner } from '../../components/PermissionBanner';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAppState, useServices } from '../../context/StoreProvider';
import { isSelectionEmpty } from '../../domain/blocking';
import type { AppSelection } from '../../domain/entities';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetupFlow } from '../../hooks/useSetupFlow';
import type { AppState } from '../../store/appStore';
import { saveAppSelection } from '../../store/shieldActions';
import { SelectionSummary } from './SelectionSummary';

/** Null when the stored tokens are missing or void. */
function selectSavedSelection({ records, isSelectionInvalid }: AppState): AppSelection | null {
    const { appTokens, appCount, categoryCount } = records.blockConfig;
    return appTokens === null || isSelectionInvalid ? null : { appTokens, appCount, categoryCount };
}

export function AppsScreen(): ReactNode {
    const navigation = useAppNavigation();
    const { shield } = useServices();
    const { leaveScreen } = useSetupFlow();
    const { errorMessage, runAction } = useActionRunner();
    const hasPermission = useAppState(state => state.permissionStatus === 'granted');
    const savedSelection = useAppState(selectSavedSelection);
    const storedTokens = useAppState(state => state.records.blockConfig.appTokens);
    const [pickedSelection, setPickedSelection] = useState<AppSelection | null>(null);
    const selection = pickedSelection ?? savedSelection;
    const hasApps = selection !== null && !isSelectionEmpty(selection);
    const canBlock = hasApps && hasPermission;

    function openPicker(): Promise<void> {
        return runAction(async () =>
            setPickedSelection((await shield.pickApps(selection?.appTokens ?? null)) ?? pickedSelection),
        );
    }

    function submitSelection(): Promise<void> {
        return runAction(async store => {
            if (selection !== null) {
                await saveAppSelection(store, selection);
            }
            await leaveScreen('limits');
        });
    }

    return (
        <EditorScreen
            setupStepNumber={2}
            hasUnsavedChanges={pickedSelection !== null && pickedSelection.appTokens !== storedTokens}
            errorMessage={errorMessage}
            saveLabel={canBlock ? 'Save and block' : 'Continue without blocking'}
            isSaveSecondary={!canBlock}
            onSave={submitSelection}>
            <ScreenTitle
                title={'Which apps pull\nyou away?'}
                subtitle="Pick single apps or whole categories. Start with the ones you open without thinking."
            />
            {!hasPermission && (
                <PermissionBanner
                    message="You can pick apps once you allow it."
                    action={{
                        label: 'Allow access',
                        onPress: () => navigation.navigate('Permission', { returnsToCaller: true }),
                    }}
                />
            )}
            <Panel>
                <SelectionSummary selection={hasApps ? selection : null} hasPermission={hasPermission} />
                <Button
                    label={hasApps ? 'Change selection' : 'Choose apps'}
                    variant={hasApps ? 'secondary' : 'primary'}
                    disabledReason={hasPermission ? null : 'Blocking needs screen-time access'}
                    onPress={openPicker}
                />
            </Panel>
        </EditorScreen>
    );
}
