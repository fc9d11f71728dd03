import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { ThemeProvider, useTheme } from '../../../src/context/ThemeProvider';
import { getLocalDate } from '../../../src/domain/dates';
import { buildColorVariables } from '../buildColorVariables';
import type { PreviewController } from './PreviewController';
import { SimulatedBlockedApp } from './SimulatedBlockedApp';
import { SimulatedShield } from './SimulatedShield';

/** A modal dialog makes the rest of the document inert, including the app's own modals. */
function showModal(dialog: HTMLDialogElement | null): void {
    dialog?.showModal();
    dialog?.focus();
}

function OverlayDialog({ controller }: { controller: PreviewController }): ReactNode {
    const { colors } = useTheme();
    const { isShielding, summary, now } = useStore(controller.snapshotStore);
    const openTarn = (): void => controller.openTarn();
    return (
        <dialog id="blocked-app-overlay" ref={showModal} style={buildColorVariables(colors)} onClose={openTarn}>
            {isShielding ? (
                <SimulatedShield
                    summary={summary}
                    today={getLocalDate(now)}
                    onStartReflection={() => controller.requestReflection()}
                    onClose={openTarn}
                />
            ) : (
                <SimulatedBlockedApp onOpenTarn={openTarn} />
            )}
        </dialog>
    );
}

/** Covers the app, which stays mounted as it does in a phone's background. */
export function BlockedAppOverlay({ controller }: { controller: PreviewController }): ReactNode {
    const foregroundApp = useStore(controller.snapshotStore, snapshot => snapshot.foregroundApp);
    if (foregroundApp === 'tarn') {
        return null;
    }
    return createPortal(
        <ThemeProvider>
            <OverlayDialog controller={controller} />
        </ThemeProvider>,
        document.body,
    );
}
