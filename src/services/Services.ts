import type { ComponentType } from 'react';
import type { Billing } from './Billing';
import type { Reminders } from './Reminders';
import type { ShieldController } from './ShieldController';

export interface SessionTokens {
    access: string;
    refresh: string;
}

export interface TokenStore {
    getTokens(): Promise<SessionTokens | null>;
    setTokens(tokens: SessionTokens): Promise<void>;
    deleteTokens(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. `setMany` is atomic. */
export interface KeyValueStorage {
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    setMany(entries: Record<string, string>): Promise<void>;
    getAllKeys(): Promise<string[]>;
    clear(): Promise<void>;
}

export interface Clock {
    getNow(): Date;
}

export interface Network {
    /** False while the connection state is unknown. */
    isOffline(): boolean;
    sendRequest(request: Request): Promise<Response>;
}

export interface Lifecycle {
    /** Calls `listener` each time the app returns to the foreground. Returns the function that unsubscribes it. */
    subscribeToForeground(listener: () => void): () => void;
}

export type HapticFeedback = 'step' | 'resist' | 'unlock';

export interface Haptics {
    playFeedback(feedback: HapticFeedback): void;
}

export interface DateTimePickerProps {
    isVisible: boolean;
    mode: 'date' | 'time';
    title: string;
    value: Date;
    minimumDate?: Date;
    onConfirm(value: Date): void;
    onCancel(): void;
}

/** Everything that the app takes from the device. An entry point builds it and passes it to `App`. */
export interface Services {
    shield: ShieldController;
    billing: Billing;
    reminders: Reminders;
    tokenStore: TokenStore;
    storage: KeyValueStorage;
    clock: Clock;
    network: Network;
    lifecycle: Lifecycle;
    haptics: Haptics;
    DateTimePicker: ComponentType<DateTimePickerProps>;
    apiBaseUrl: string;
}
