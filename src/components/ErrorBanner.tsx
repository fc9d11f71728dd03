import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner } from './Banner';
import { KeepVisibleContext } from './ScreenScrollView';

interface ErrorBannerProps {
    /** What did not happen. */
    title: string;
    /** The cause and the next step. Null renders nothing. */
    message: string | null;
}

export function ErrorBanner({ title, message }: ErrorBannerProps): ReactNode {
    const keepVisible = use(KeepVisibleContext);
    useAnnouncement(message && `${title}. ${message}`);
    return (
        message !== null && (
            <View ref={keepVisible} collapsable={false}>
                <Banner tone="danger" icon={CircleAlert} title={title} message={message} />
            </View>
        )
    );
}
