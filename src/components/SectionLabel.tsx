import type { ReactNode } from 'react';
import { layoutStyles } from '../theme/layout';
import { AppText } from './AppText';

export function SectionLabel({ label }: { label: string }): ReactNode {
    return (
        <AppText variant="overline" accessibilityRole="header" style={layoutStyles.sectionStart}>
            {label}
        </AppText>
    );
}
