import { INITIAL_STATE, type AppStore } from './appStore';
import { saveSettings } from './settingsActions';

async function deleteAccount(store: AppStore): Promise<void> {
    // Written before the request, because the process can end between the server's deletion and its response.
    await saveSettings(store, { deletionStep: 'account' });
    try {
        await store.api.deleteAccount();
    } catch (error) {
        await saveSettings(store, { deletionStep: null });
        throw error;
    }
    await saveSettings(store, { deletionStep: 'device' });
}

async function deleteDeviceData(store: AppStore): Promise<void> {
    const { shield, reminders, tokenStore, storage } = store.services;
    await shield.deleteState();
    await reminders.cancelReminder();
    await tokenStore.deleteTokens();
    // Last, because storage holds `deletionStep`.
    await storage.clear();
    store.setState(INITIAL_STATE);
}

/** Starts or resumes "Delete all data". After an `ApiError`, nothing has been deleted on the device. */
export async function deleteAllData(store: AppStore): Promise<void> {
    if (store.getState().records.settings.deletionStep !== 'device') {
        await deleteAccount(store);
    }
    // Both mutexes, so that a foreground event cannot restore the shield or the reminder from the old records.
    const { mutexes } = store;
    await mutexes.reminders.runExclusive(() => mutexes.records.runExclusive(() => deleteDeviceData(store)));
}
