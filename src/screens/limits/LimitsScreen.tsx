import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { EditorScreen } from '../../components/EditorScreen';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { RowPanel } from '../../components/RowPanel';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentMeter } from '../../components/SegmentMeter';
import { UnlockLengthPicker } from '../../components/UnlockLengthPicker';
import { useAppState } from '../../context/StoreProvider';
import { getRemainingOpenCount } from '../../domain/dailyLimit';
import { formatOpensLeft } from '../../domain/formatting';
import { EMERGENCY_UNLOCK_MINUTES } from '../../domain/unlock';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useSetupFlow } from '../../hooks/useSetupFlow';
import { selectOpenAllowance } from '../../store/selectors';
import { saveLimits } from '../../store/settingsActions';
import { OpenLimitStepper } from './OpenLimitStepper';
import { RaiseLimitSheet } from './RaiseLimitSheet';

function describeLimit(dailyOpenLimit: number, openCount: number): string {
    if (dailyOpenLimit === 0) {
        return 'Your apps stay locked, except in an emergency.';
    }
    if (openCount === 0) {
        return 'Shared by all your blocked apps.';
    }
    const opensLeft = formatOpensLeft(getRemainingOpenCount(dailyOpenLimit, openCount));
    return `Shared by all your blocked apps.\n${opensLeft} today, with ${openCount} used.`;
}

export function LimitsScreen(): ReactNode {
    const { isSetup, leaveScreen } = useSetupFlow();
    const { errorMessage, runAction } = useActionRunner();
    const savedLimits = useAppState(state => state.records.blockConfig);
    const { openCount } = useAppState(selectOpenAllowance);
    const [dailyOpenLimit, setDailyOpenLimit] = useState(savedLimits.dailyOpenLimit);
    const [defaultUnlockMinutes, setDefaultUnlockMinutes] = useState(savedLimits.defaultUnlockMinutes);
    const [isConfirming, setIsConfirming] = useState(false);
    const needsConfirmation = !isSetup && dailyOpenLimit > savedLimits.dailyOpenLimit;
    const hasUnsavedChanges =
        dailyOpenLimit !== savedLimits.dailyOpenLimit || defaultUnlockMinutes !== savedLimits.defaultUnlockMinutes;

    function submitLimits(): Promise<void> {
        setIsConfirming(false);
        return runAction(async store => {
            await saveLimits(store, { dailyOpenLimit, defaultUnlockMinutes });
            await leaveScreen('paywall');
        });
    }

    function keepSavedLimit(): void {
        setIsConfirming(false);
        setDailyOpenLimit(savedLimits.dailyOpenLimit);
    }

    return (
        <>
            <EditorScreen
                setupStepNumber={3}
                hasUnsavedChanges={hasUnsavedChanges}
                errorMessage={errorMessage}
                saveLabel="Save limits"
                onSave={needsConfirmation ? () => setIsConfirming(true) : submitLimits}>
                <ScreenTitle title="Set your limits." />
                <Panel>
                    <AppText variant="heading">Daily open limit</AppText>
                    <OpenLimitStepper value={dailyOpenLimit} onChange={setDailyOpenLimit} />
                    <SegmentMeter segmentCount={dailyOpenLimit} filledCount={dailyOpenLimit} />
                    <AppText variant="caption">{describeLimit(dailyOpenLimit, openCount)}</AppText>
                </Panel>
                <Panel>
                    <AppText variant="heading">Default unlock length</AppText>
                    <UnlockLengthPicker value={defaultUnlockMinutes} onChange={setDefaultUnlockMinutes} />
                    <AppText variant="caption">Apps lock again on their own.</AppText>
                </Panel>
                <RowPanel>
                    <Row
                        icon={LifeBuoy}
                        title="Emergency access"
                        detail={`${EMERGENCY_UNLOCK_MINUTES} minutes, outside your limit`}
                        value="1 per day"
                    />
                </RowPanel>
            </EditorScreen>
            <RaiseLimitSheet
                isVisible={isConfirming}
                newLimit={dailyOpenLimit}
                onConfirm={submitLimits}
                onKeepLimit={keepSavedLimit}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
