import type { PreviewController } from './phone/PreviewController';

export interface ServerUrls {
    api: string;
    model: string;
}

declare global {
    interface Window {
        /** Set on the phone's window before the app renders. */
        previewController: PreviewController;
        /** Replaces the addresses of `npm run dev`. The end-to-end tests set it before the page loads. */
        previewServerUrls?: ServerUrls;
        /** Set on the control panel's window. The phone calls it after each of its page loads. */
        onPhoneReady?: (controller: PreviewController) => void;
    }
}
