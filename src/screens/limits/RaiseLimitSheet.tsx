import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { QuotePanel } from '../../components/QuotePanel';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { useAppState } from '../../context/StoreProvider';

interface RaiseLimitSheetProps extends SheetControlProps {
    newLimit: number;
    onConfirm(): Promise<void>;
    onKeepLimit(): void;
}

export function RaiseLimitSheet({ newLimit, onConfirm, onKeepLimit, ...sheetProps }: RaiseLimitSheetProps): ReactNode {
    const why = useAppState(state => state.records.goal?.why);
    const savedLimit = useAppState(state => state.records.blockConfig.dailyOpenLimit);
    return (
        <Sheet {...sheetProps} title={`Raise your limit to ${newLimit}?`} subtitle="It applies from your next attempt.">
            {why !== undefined && <QuotePanel label="Why you set a limit" quote={why} />}
            <Button label={`Keep it at ${savedLimit}`} onPress={onKeepLimit} />
            <Button label={`Raise to ${newLimit}`} variant="secondary" onPress={onConfirm} />
        </Sheet>
    );
}
