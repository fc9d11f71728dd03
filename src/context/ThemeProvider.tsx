import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from '../theme/colors';

interface Theme {
    scheme: ColorScheme;
    colors: Colors;
    isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: COLORS.light, isMotionReduced: false });

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const [isMotionReduced, setIsMotionReduced] = useState(false);

    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
        return () => subscription.remove();
    }, []);

    const theme = useMemo<Theme>(
        () => ({ scheme, colors: COLORS[scheme], isMotionReduced }),
        [scheme, isMotionReduced],
    );
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
    return use(ThemeContext);
}
