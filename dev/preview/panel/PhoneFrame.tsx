import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { formatClockTime } from '../../../src/domain/formatting';
import type { PreviewController } from '../phone/PreviewController';

/** The frame's height with its margins. A shorter window scales the frame down. */
const FULL_SIZE_WINDOW_HEIGHT = 900;

function StatusBar({ controller }: { controller: PreviewController }): ReactNode {
    const { now, settings } = useStore(controller.snapshotStore);
    const NetworkIcon = settings.network === 'offline' ? Plane : Wifi;
    return (
        <div className="status-bar" aria-hidden>
            <time>{formatClockTime(now)}</time>
            <NetworkIcon size={17} />
            <BatteryFull size={23} />
        </div>
    );
}

export function PhoneFrame({ url, controller }: { url: string; controller: PreviewController | null }): ReactNode {
    const scale = Math.min(1, useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT);
    return (
        <div className="phone-frame" style={{ scale }}>
            <iframe title="Phone" src={url} width={390} height={844} />
            {controller && <StatusBar controller={controller} />}
        </div>
    );
}
