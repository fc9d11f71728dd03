import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getLocalDate } from '../../../src/domain/dates';
import { formatClockTime, formatFullDate } from '../../../src/domain/formatting';
import { SCENARIO_NAMES, type ScenarioName } from '../../scenarios/definitions';
import type { PhoneSettings } from '../phone/phoneSettings';
import type { PreviewController } from '../phone/PreviewController';
import { ModelModeField } from './ModelModeField';
import { SelectField, type SelectOption } from './SelectField';
import { SETTING_FIELDS } from './settingFields';

const SCENARIO_OPTIONS = SCENARIO_NAMES.map((name): SelectOption<ScenarioName> => [name, name]);

function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
    return (
        <section>
            <h2>{title}</h2>
            {children}
        </section>
    );
}

function StatusRow({ label, value }: { label: string; value: string }): ReactNode {
    return (
        <div className="field">
            {label}
            <span className="note">{value}</span>
        </div>
    );
}

export function ControlPanel({ controller }: { controller: PreviewController }): ReactNode {
    const { scenarioName, settings, now, isShielding, reminderTimes, systemCalls } = useStore(controller.snapshotStore);

    function renderSetting<Name extends keyof PhoneSettings>(name: Name): ReactNode {
        const { label, options } = SETTING_FIELDS[name];
        return (
            <SelectField
                label={label}
                options={options}
                value={settings[name]}
                onChange={value => controller.updateSettings({ [name]: value })}
            />
        );
    }

    return (
        <>
            <div className="button-row">
                <button className="primary" onClick={() => controller.openBlockedApp()}>
                    Open blocked app
                </button>
                <button onClick={() => controller.openTarn()}>Open Tarn</button>
                <button onClick={() => controller.restartApp()}>Restart Tarn</button>
                <button onClick={() => controller.openScenario(scenarioName)}>Reset scenario</button>
            </div>
            <div className="sections">
                <PanelSection title="Phone">
                    <SelectField
                        label="Scenario"
                        options={SCENARIO_OPTIONS}
                        value={scenarioName}
                        onChange={name => controller.openScenario(name)}
                    />
                    {renderSetting('platform')}
                    {renderSetting('hasNotificationPermission')}
                    {renderSetting('isStorageReadable')}
                    {renderSetting('isStorageWritable')}
                    {renderSetting('nativeFailure')}
                </PanelSection>
                <PanelSection title="Screen time">
                    {renderSetting('permissionStatus')}
                    {renderSetting('permissionResponse')}
                    {renderSetting('hasUsageAccess')}
                    {renderSetting('pickerResult')}
                    <StatusRow label="Blocked apps" value={isShielding ? 'Shielded' : 'Not shielded'} />
                </PanelSection>
                <PanelSection title="Billing">
                    {renderSetting('subscriptionState')}
                    {renderSetting('isStoreReachable')}
                    {renderSetting('purchaseResult')}
                    {renderSetting('heldBillingMethod')}
                </PanelSection>
                <PanelSection title="Clock">
                    <StatusRow label="Date" value={formatFullDate(getLocalDate(now))} />
                    <StatusRow label="Time" value={formatClockTime(now)} />
                    <div className="button-row">
                        <button onClick={() => controller.advanceTime(5)}>+5 min</button>
                        <button onClick={() => controller.advanceTime(10)}>+10 min</button>
                    </div>
                    <div className="button-row">
                        <button onClick={() => controller.advanceToMidnight()}>Next midnight</button>
                        <button onClick={() => controller.resetTime()}>Reset clock</button>
                    </div>
                </PanelSection>
                <PanelSection title="Server">
                    {renderSetting('network')}
                    <ModelModeField controller={controller} />
                </PanelSection>
                <PanelSection title="System">
                    <StatusRow label="Last call" value={systemCalls.at(-1) ?? 'None'} />
                    <StatusRow label="Reminders" value={`${reminderTimes.length} scheduled`} />
                </PanelSection>
            </div>
        </>
    );
}
