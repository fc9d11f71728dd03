import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useAppState } from '../context/StoreProvider';
import type { PermissionStatus } from '../domain/blocking';
import { Banner, type BannerProps } from './Banner';

const STATUS_MESSAGES: Partial<Record<PermissionStatus, string>> = {
    not_running: 'Android has stopped Tarn’s service. Turn it off and on again in Accessibility settings.',
    unsupported: 'This phone doesn’t allow Tarn’s service. Advanced Protection or a work policy may be the cause.',
};

/** `message` applies unless the permission status has a more specific one. */
export function PermissionBanner({ message, action }: Pick<BannerProps, 'message' | 'action'>): ReactNode {
    const permissionStatus = useAppState(state => state.permissionStatus);
    return (
        <Banner
            tone="danger"
            icon={ShieldAlert}
            title="Blocking needs screen-time access"
            message={STATUS_MESSAGES[permissionStatus] ?? message}
            action={action}
        />
    );
}
