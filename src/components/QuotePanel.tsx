import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Panel } from './Panel';

/** Shows the user something that they wrote earlier. */
export function QuotePanel({ label, quote }: { label: string; quote: string }): ReactNode {
    return (
        <Panel>
            <AppText variant="overline">{label}</AppText>
            <AppText variant="quote" color="textPrimary">
                “{quote}”
            </AppText>
        </Panel>
    );
}
