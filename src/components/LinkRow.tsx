import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

export function LinkRow({ onPress, ...rowProps }: Omit<RowProps, 'accessory'> & { onPress(): void }): ReactNode {
    const { title, detail, value, tone } = rowProps;
    return (
        <Touchable accessibilityLabel={[title, detail, value].filter(Boolean).join(', ')} onPress={onPress}>
            <Row
                {...rowProps}
                accessory={tone !== 'danger' && <Icon icon={ChevronRight} size={16} color="textSecondary" />}
            />
        </Touchable>
    );
}
