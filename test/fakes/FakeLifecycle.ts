import type { Lifecycle } from '../../src/services/Services';

export class FakeLifecycle implements Lifecycle {
    private readonly listeners = new Set<() => void>();

    subscribeToForeground(listener: () => void): () => void {
        this.listeners.add(listener);
        return () => {
            this.listeners.delete(listener);
        };
    }

    enterForeground(): void {
        this.listeners.forEach(listener => listener());
    }
}
