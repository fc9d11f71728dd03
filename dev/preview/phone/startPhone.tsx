import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import { DEVELOPMENT_PORTS, getLoopbackUrl } from '../../ports';
import type { ServerUrls } from '../globals';
import { BlockedAppOverlay } from './BlockedAppOverlay';
import { createPreviewServices } from './createPreviewServices';
import { loadPhoneState } from './phoneState';
import { PreviewController } from './PreviewController';
import { SimulatedPhone } from './SimulatedPhone';

const SNAPSHOT_INTERVAL_MS = 500;
const DEVELOPMENT_SERVER_URLS: ServerUrls = {
    api: getLoopbackUrl(DEVELOPMENT_PORTS.api),
    model: getLoopbackUrl(DEVELOPMENT_PORTS.model),
};

export async function startPhone(rootElement: HTMLElement, query: URLSearchParams): Promise<void> {
    document.documentElement.dataset.layout = window.frameElement ? 'framed-phone' : 'phone';
    const serverUrls = window.previewServerUrls ?? DEVELOPMENT_SERVER_URLS;
    const storage = createAsyncStorage('tarn');
    // A phone has the fonts before the first frame.
    const fontPromises = Array.from(document.fonts, font => font.load());
    const [state] = await Promise.all([loadPhoneState(storage, query), ...fontPromises]);

    const phone = new SimulatedPhone(state);
    const controller = new PreviewController(phone, serverUrls.model);
    // Time alone ends an unlock, without a call from the app.
    setInterval(() => phone.publishSnapshot(), SNAPSHOT_INTERVAL_MS);
    window.previewController = controller;
    window.parent.onPhoneReady?.(controller);

    createRoot(rootElement).render(
        <>
            <App services={createPreviewServices(phone, storage, serverUrls.api)} />
            <BlockedAppOverlay controller={controller} />
        </>,
    );
}
