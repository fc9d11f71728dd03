import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../../components/ErrorBanner';
import { LinkRow } from '../../components/LinkRow';
import { RowPanel } from '../../components/RowPanel';
import { useUrlOpener } from '../../hooks/useUrlOpener';

export function SupportLinks(): ReactNode {
    const { errorMessage, openUrl } = useUrlOpener();
    return (
        <>
            <RowPanel>
                <LinkRow
                    icon={Phone}
                    tone="primary"
                    title="Call 988"
                    detail="US and Canada. You can text it too."
                    onPress={() => openUrl('tel:988')}
                />
                <LinkRow
                    icon={HeartHandshake}
                    tone="primary"
                    title="Find a helpline near you"
                    detail="findahelpline.com"
                    onPress={() => openUrl('https://findahelpline.com')}
                />
            </RowPanel>
            <ErrorBanner title="That didn’t open" message={errorMessage} />
        </>
    );
}
