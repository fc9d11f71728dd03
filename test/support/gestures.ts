import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import { dispatchEvent } from './nativeCallQueue';

/** The gesture of type `handlerName` on the nearest `GestureDetector` around `element`. */
function findGesture(element: ReactTestInstance, handlerName: string) {
    const { gesture } = element.props;
    if (gesture === undefined) {
        return findGesture(element.parent!, handlerName);
    }
    return (gesture.gestures ?? [gesture]).find(({ type }) => type === handlerName);
}

export function tapAt(element: ReactTestInstance, x: number): Promise<void> {
    return dispatchEvent(() => fireGestureHandler(findGesture(element, 'TapGestureHandler'), [{ x }]));
}

/** Activates the pan gesture, moves once and releases at `position`. */
export function dragTo(
    element: ReactTestInstance,
    position: { x?: number; translationX?: number; translationY?: number },
): Promise<void> {
    return dispatchEvent(() =>
        fireGestureHandler(findGesture(element, 'PanGestureHandler'), [
            { state: State.BEGAN },
            { state: State.ACTIVE },
            { state: State.ACTIVE, ...position },
            { state: State.END, ...position },
        ]),
    );
}
