import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** In a short window, decoration gives up its space to controls. */
export function useIsWindowShort(): boolean {
    return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
