import { getLocalDate } from '../domain/dates';
import type { EffortLevel } from '../domain/entities';
import { setEffortLevel } from '../domain/history';
import type { AppStore } from './appStore';
import { logFailure } from './logFailure';
import { syncReminder } from './reminderActions';
import { updateRecords } from './transaction';

export async function saveEffort(store: AppStore, level: EffortLevel): Promise<void> {
    await updateRecords(store, (records, now) => setEffortLevel(records, getLocalDate(now), level));
    await syncReminder(store).catch(logFailure);
}
