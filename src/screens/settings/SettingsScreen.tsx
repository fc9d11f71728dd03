import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mountain from 'lucide-react-native/icons/mountain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { DismissButton } from '../../components/DismissButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { LinkRow } from '../../components/LinkRow';
import { RowPanel } from '../../components/RowPanel';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppState } from '../../context/StoreProvider';
import { formatSelection } from '../../domain/formatting';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { saveSettings } from '../../store/settingsActions';
import { layoutStyles } from '../../theme/layout';
import { DeleteDataRow } from './DeleteDataRow';
import { ReminderPanel } from './ReminderPanel';
import { SubscriptionPanel } from './SubscriptionPanel';
import { SwitchRow } from './SwitchRow';

export function SettingsScreen(): ReactNode {
    const navigation = useAppNavigation();
    const { errorMessage, runAction } = useActionRunner();
    const goalTitle = useAppState(state => state.records.goal?.title);
    const blockConfig = useAppState(state => state.records.blockConfig);
    const aiConsent = useAppState(state => state.records.settings.aiConsent);
    return (
        <Screen headerStart={<DismissButton />}>
            <ScreenTitle title="Settings" />
            <SubscriptionPanel />
            <RowPanel>
                <LinkRow
                    icon={Mountain}
                    title="Goal"
                    value={goalTitle ?? 'Not set'}
                    onPress={() => navigation.navigate('Goal')}
                />
                <LinkRow
                    icon={LayoutGrid}
                    title="Apps"
                    value={formatSelection(blockConfig) || 'None'}
                    onPress={() => navigation.navigate('Apps')}
                />
                <LinkRow
                    icon={SlidersHorizontal}
                    title="Limits"
                    value={`${blockConfig.dailyOpenLimit} a day · ${blockConfig.defaultUnlockMinutes} min`}
                    onPress={() => navigation.navigate('Limits')}
                />
            </RowPanel>
            <SectionLabel label="Reminder" />
            <ReminderPanel />
            <SectionLabel label="Privacy" />
            <ErrorBanner title="Not saved" message={errorMessage} />
            <RowPanel>
                <SwitchRow
                    icon={Sparkles}
                    title="AI reflections"
                    isOn={aiConsent}
                    onChange={isOn => runAction(store => saveSettings(store, { aiConsent: isOn }))}
                />
                <LinkRow
                    icon={FileText}
                    title="What leaves this phone"
                    onPress={() => navigation.navigate('Privacy')}
                />
                <DeleteDataRow />
            </RowPanel>
            <AppText variant="caption" isCentered style={layoutStyles.sectionStart}>
                Tarn {version}
            </AppText>
        </Screen>
    );
}
