import { useDeferredValue } from 'react';

/** For parts that are slow to render. The screen appears without them, and they follow in a background render. */
export function useIsAfterFirstFrame(): boolean {
    return useDeferredValue(true, false);
}
