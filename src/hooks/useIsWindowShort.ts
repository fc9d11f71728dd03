import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** In a short window, screens omit decorative elements so that the controls stay visible. */
export function useIsWindowShort(): boolean {
    return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
