import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner } from './Banner';

interface ErrorBannerProps {
    /** What did not happen. */
    title: string;
    /** The cause and the next step. Null renders nothing. */
    message: string | null;
}

export function ErrorBanner({ title, message }: ErrorBannerProps): ReactNode {
    useAnnouncement(message && `${title}. ${message}`);
    return message !== null && <Banner tone="danger" icon={CircleAlert} title={title} message={message} />;
}
