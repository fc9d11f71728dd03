import type { Locator, Page, Response } from '@playwright/test';
import { SAMPLE_ANSWERS } from '../dev/scenarios/todayEvents';
import type { Answers, UnlockMinutes } from '../src/domain/entities';
import type { PhoneDriver } from './PhoneDriver';

const SAMPLE_GOAL = {
    title: 'Finish thesis',
    why: 'So I can graduate in spring and stop carrying it everywhere.',
};

/** Operates the app as a user does, by visible text and accessibility labels. */
export class AppDriver {
    readonly reflectionText: Locator;
    readonly effortSlider: Locator;

    constructor(
        private readonly page: Page,
        private readonly phone: PhoneDriver,
    ) {
        this.reflectionText = page.getByTestId('reflection-text');
        this.effortSlider = page.getByRole('slider', { name: "Today's effort" });
    }

    /** Matches visible elements only, because the screens lower in the stack stay in the document. */
    getText(text: string | RegExp) {
        return this.page.getByText(text, { exact: true }).filter({ visible: true });
    }

    getButton(name: string | RegExp) {
        return this.page.getByRole('button', { name, exact: true });
    }

    getField(name: string) {
        return this.page.getByRole('textbox', { name, exact: true });
    }

    getSwitch(name: string) {
        return this.page.getByRole('switch', { name, exact: true });
    }

    /** `name` is a part of the chart's summary for screen readers. */
    getChart(name: string) {
        return this.page.getByRole('slider', { name });
    }

    /** The value and the detail line below `label` on Home. */
    getProgressTexts(label: 'Streak' | 'Resistance' | 'Reclaimed') {
        return this.getText(label).locator('~ *');
    }

    tapButton(name: string | RegExp) {
        return this.getButton(name).click();
    }

    /** Taps the button and resolves the server's response for `urlPath`. */
    async tapAndWaitForResponse(name: string, urlPath: string): Promise<Response> {
        const [response] = await Promise.all([this.page.waitForResponse(`**${urlPath}`), this.tapButton(name)]);
        return response;
    }

    /** Starts on the first onboarding step. The phone's `permissionResponse` answers the prompt. */
    async requestPermission() {
        await this.tapButton('Begin');
        await this.tapButton('Allow screen-time access');
        await this.tapButton('Agree and continue');
    }

    /** Ends on Goal Setup. */
    async completeOnboarding() {
        await this.requestPermission();
        await this.tapButton('Allow AI reflections');
    }

    async fillGoal({ title, why } = SAMPLE_GOAL) {
        await this.getField('Goal').fill(title);
        await this.getField('Why it matters').fill(why);
    }

    async saveGoal(goal = SAMPLE_GOAL) {
        await this.fillGoal(goal);
        await this.tapButton('Save goal');
    }

    async blockApps() {
        await this.tapButton('Choose apps');
        await this.tapButton('Save and block');
    }

    /** From a fresh install to the Paywall. */
    async completeSetup() {
        await this.completeOnboarding();
        await this.saveGoal();
        await this.blockApps();
        await this.tapButton('Save limits');
    }

    /** Resolves once the server has the receipt, without which it refuses reflections. */
    startTrial() {
        return this.tapAndWaitForResponse('Start 3-day free trial', '/subscription');
    }

    async fillAnswers({ answer1, answer2 }: Answers = SAMPLE_ANSWERS) {
        await this.getField('What did you promise yourself today?').fill(answer1);
        await this.getField('Will opening this move you toward your goal?').fill(answer2);
    }

    /** Taps through the shield and submits the answers, without waiting for the result. */
    async submitAnswers(answers?: Answers) {
        await this.phone.startReflectionFromShield();
        await this.fillAnswers(answers);
        await this.tapButton('Show my reflection');
    }

    /** From the shield to the reflection's text. */
    async openReflection(answers?: Answers) {
        await this.submitAnswers(answers);
        await this.reflectionText.waitFor();
    }

    /** From the shield, through a reflection and "Get back", to Home. */
    async resistBlockedApp() {
        await this.openReflection();
        await this.tapButton('Get back');
        await this.getButton('Settings').waitFor();
    }

    /** From the shield, through a reflection and "Open anyway", to the unlocked screen. */
    async unlockBlockedApp(minutes: UnlockMinutes) {
        await this.openReflection();
        await this.tapButton('Open anyway');
        await this.page.getByRole('radio', { name: `${minutes} minutes`, exact: true }).click();
        await this.tapButton(`Unlock for ${minutes} minutes`);
        await this.page.getByRole('timer').waitFor();
    }

    async submitEmergencyReason(reason: string) {
        await this.tapButton('Emergency access');
        await this.getField('What’s urgent?').fill(reason);
        await this.tapButton('Unlock for 10 minutes');
    }

    /** Ends on the unlocked screen. */
    async unlockForEmergency(reason: string) {
        await this.submitEmergencyReason(reason);
        await this.page.getByRole('timer').waitFor();
    }

    /** Starts on Home. */
    async openDeletionSheet() {
        await this.tapButton('Settings');
        await this.tapButton('Delete all data');
    }
}
