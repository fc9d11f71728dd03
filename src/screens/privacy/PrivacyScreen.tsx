import ChartColumn from 'lucide-react-native/icons/chart-column';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { privacyPolicyUrl } from '../../../app.json';
import { AiDataPanel } from '../../components/AiDataPanel';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DismissButton } from '../../components/DismissButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { RowPanel } from '../../components/RowPanel';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppState } from '../../context/StoreProvider';
import { useUrlOpener } from '../../hooks/useUrlOpener';

export function PrivacyScreen(): ReactNode {
    const aiConsent = useAppState(state => state.records.settings.aiConsent);
    const { errorMessage, openUrl } = useUrlOpener();
    return (
        <Screen headerStart={<DismissButton />}>
            <ScreenTitle title="What leaves this phone" />
            <SectionLabel label="For each AI reflection" />
            <AiDataPanel />
            <AppText variant="caption">
                {aiConsent
                    ? 'These pass through Tarn’s server, which keeps none of them, to a third-party AI provider that is never told who you are.'
                    : 'AI reflections are off, so none of this is sent.'}
            </AppText>
            <SectionLabel label="Also sent" />
            <RowPanel>
                <Row
                    icon={Receipt}
                    title="Your store receipt"
                    detail="It confirms your plan. The server keeps the plan and a daily count of AI reflections under an account with no name or email."
                />
                <Row icon={Flag} title="A reflection you report" detail="Its text is emailed to the Tarn team." />
            </RowPanel>
            <SectionLabel label="Never sent" />
            <RowPanel>
                <Row icon={LayoutGrid} title="Your apps and screen time" />
                <Row icon={ChartColumn} title="Your choices and your record" />
                <Row icon={LifeBuoy} title="Your emergency reasons" />
            </RowPanel>
            <ErrorBanner title="That didn’t open" message={errorMessage} />
            <Button
                label="Read the privacy policy"
                variant="link"
                icon={ExternalLink}
                onPress={() => openUrl(privacyPolicyUrl)}
            />
        </Screen>
    );
}
