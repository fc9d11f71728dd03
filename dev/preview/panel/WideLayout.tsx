import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { ThemeProvider, useTheme } from '../../../src/context/ThemeProvider';
import { buildColorVariables } from '../buildColorVariables';
import type { PreviewController } from '../phone/PreviewController';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';

function WideLayout({ phoneUrl }: { phoneUrl: string }): ReactNode {
    const { colors } = useTheme();
    const [controller, setController] = useState<PreviewController | null>(null);
    useLayoutEffect(() => {
        window.onPhoneReady = setController;
    }, []);
    return (
        <main className="wide-layout" style={buildColorVariables(colors)}>
            <PhoneFrame url={phoneUrl} controller={controller} />
            <aside className="control-panel" aria-label="Control panel">
                <header>
                    <img src="/app-icon.svg" alt="" />
                    <div>
                        <h1>Tarn preview</h1>
                        <p className="note">The real app and server on a simulated phone</p>
                    </div>
                </header>
                {controller && <ControlPanel controller={controller} />}
            </aside>
        </main>
    );
}

export function startWideLayout(rootElement: HTMLElement, phoneUrl: string): void {
    createRoot(rootElement).render(
        <ThemeProvider>
            <WideLayout phoneUrl={phoneUrl} />
        </ThemeProvider>,
    );
}
