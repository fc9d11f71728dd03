import type { ComponentProps, ReactNode } from 'react';
import { DismissButton } from './DismissButton';
import { OpensLeftPill } from './OpensLeftPill';
import { Screen } from './Screen';

/** Every step of the gate can be closed and shows the remaining opens. */
export function GateScreen(props: Omit<ComponentProps<typeof Screen>, 'headerStart' | 'headerEnd'>): ReactNode {
    return <Screen {...props} headerStart={<DismissButton label="Close" />} headerEnd={<OpensLeftPill />} />;
}
