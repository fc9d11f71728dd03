import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeProvider';
import type { ColorName } from '../theme/colors';

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
}

/** Decorative: the text beside an icon, or its control's label, carries the meaning. */
export const Icon = memo(({ icon: LucideComponent, size = 18, color = 'textPrimary' }: IconProps): ReactNode => {
    const { colors } = useTheme();
    return (
        <View aria-hidden>
            <LucideComponent size={size} color={colors[color]} />
        </View>
    );
});
