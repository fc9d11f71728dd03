import type { ReactNode } from 'react';

export function SimulatedBlockedApp({ onOpenTarn }: { onOpenTarn(): void }): ReactNode {
    return (
        <section className="blocked-app" aria-label="Blocked app">
            <h1>Blocked app</h1>
            <p>This stands in for an app that you chose to block. Nothing shields it right now.</p>
            <div className="feed">
                <div />
                <div />
                <div />
            </div>
            <button onClick={onOpenTarn}>Open Tarn</button>
        </section>
    );
}
