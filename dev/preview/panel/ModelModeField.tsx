import { useEffect, useState, type ReactNode } from 'react';
import type { ModelMode } from '../../modelServer/modes';
import type { PreviewController } from '../phone/PreviewController';
import { SelectField, type SelectOption } from './SelectField';

const MODE_OPTIONS: SelectOption<ModelMode>[] = [
    ['text', 'Reflection'],
    ['delay', 'Timeout'],
    ['error', 'Error'],
    ['empty', 'Empty reply'],
    ['refusal', 'Refusal'],
    ['self_harm', 'Self-harm signal'],
];

export function ModelModeField({ controller }: { controller: PreviewController }): ReactNode {
    const [mode, setMode] = useState<ModelMode | Error>('text');
    useEffect(() => {
        controller.getModelMode().then(setMode, setMode);
    }, [controller]);

    if (typeof mode !== 'string') {
        return <p className="note">{`The fake model server is unreachable: ${mode.message}`}</p>;
    }
    return (
        <SelectField
            label="Model mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={nextMode => controller.setModelMode(nextMode).then(setMode, setMode)}
        />
    );
}
