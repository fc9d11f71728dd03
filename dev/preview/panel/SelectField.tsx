import { useId, type ReactNode } from 'react';

export type SelectOption<Value> = [value: Value, label: string];

interface SelectFieldProps<Value> {
    label: string;
    options: SelectOption<Value>[];
    value: Value;
    onChange(value: Value): void;
}

export function SelectField<Value>({ label, options, value, onChange }: SelectFieldProps<Value>): ReactNode {
    const id = useId();
    return (
        <div className="field">
            <label htmlFor={id}>{label}</label>
            <select id={id} value={String(value)} onChange={event => onChange(options[event.target.selectedIndex]![0])}>
                {options.map(([optionValue, optionLabel]) => (
                    <option key={optionLabel} value={String(optionValue)}>
                        {optionLabel}
                    </option>
                ))}
            </select>
        </div>
    );
}
