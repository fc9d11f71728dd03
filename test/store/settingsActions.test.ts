import { StorageError } from '../../src/storage/format';
import { selectBlockingStatus } from '../../src/store/selectors';
import { finishSetup, saveGoal, saveLimits, saveSettings } from '../../src/store/settingsActions';
import { TRIAL_PURCHASE } from '../support/builders';
import { createFakeServices } from '../support/createFakeServices';
import { flushPromises, launchSeededStore, launchStore } from '../support/launchStore';

const UNFINISHED_SETUP = { settings: { onboardingDone: false }, subscription: { status: 'none' } } as const;

test('a fresh install has no AI consent', async () => {
    expect((await launchStore(createFakeServices())).getState().records.settings.aiConsent).toBe(false);
});

test('set-up resumes at the saved step after a restart', async () => {
    const store = await launchStore(createFakeServices());
    await saveSettings(store, { setupStep: 'goal' });
    const { settings } = (await launchStore(store.services)).getState().records;
    expect(settings).toMatchObject({ setupStep: 'goal', onboardingDone: false });
});

test('concurrent saves both take effect', async () => {
    const store = await launchSeededStore();
    await Promise.all([saveSettings(store, { aiConsent: false }), saveSettings(store, { reminderTime: '07:00' })]);
    const { settings } = (await launchStore(store.services)).getState().records;
    expect(settings).toMatchObject({ aiConsent: false, reminderTime: '07:00' });
});

test('a failed write leaves memory unchanged', async () => {
    const store = await launchSeededStore();
    const expectedRecords = store.getState().records;
    store.services.storage.failNextWrite();
    await expect(saveLimits(store, { dailyOpenLimit: 9, defaultUnlockMinutes: 5 })).rejects.toThrow(StorageError);
    expect(store.getState().records).toBe(expectedRecords);
});

test('saveGoal updates the native summary', async () => {
    const store = await launchSeededStore();
    await saveGoal(store, { title: 'Run a marathon', deadline: '2027-05-01', why: 'To feel strong again' });
    expect(store.services.shield.state.summary).toMatchObject({ goalTitle: 'Run a marathon', deadline: '2027-05-01' });
});

test('finishSetup without a plan removes the shield', async () => {
    const store = await launchSeededStore(UNFINISHED_SETUP);
    await finishSetup(store);
    expect(store.services.shield.isShielding()).toBe(false);
});

test('finishSetup finds a plan that the app store has and the records lack', async () => {
    const store = await launchSeededStore(UNFINISHED_SETUP);
    store.services.billing.state.purchase = TRIAL_PURCHASE;
    await finishSetup(store);
    await flushPromises();
    expect(selectBlockingStatus(store.getState())).toBe('on');
});
