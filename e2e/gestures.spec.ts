import type { Locator } from '@playwright/test';
import { expect, test } from './fixtures';

/** A point at half of the element's height, relative to its top left corner. */
async function getPosition(element: Locator, widthRatio: number) {
    const { width, height } = (await element.boundingBox())!;
    return { x: width * widthRatio, y: height / 2 };
}

test('a tap on the slider sets the effort that the next reflection sends', async ({ app, phone }) => {
    await phone.openScenario('first-day');

    await app.effortSlider.click({ position: await getPosition(app.effortSlider, 0.5) });

    await expect(app.getText('3 of 5 · Steady')).toBeVisible();
    await phone.startReflectionFromShield();
    await app.fillAnswers();
    const response = await app.tapAndWaitForResponse('Show my reflection', '/reflection');
    expect(response.request().postDataJSON()).toMatchObject({ effort: 3 });
});

test('the slider follows a drag and saves the level at which it ends', async ({ app, page, phone }) => {
    await phone.openScenario('first-day');
    await app.effortSlider.hover({ position: await getPosition(app.effortSlider, 0.05) });
    const { x, y, width, height } = (await app.effortSlider.boundingBox())!;

    await page.mouse.down();
    await page.mouse.move(x + width, y + height / 2, { steps: 10 });
    await expect(app.getText('5 of 5 · All in')).toBeVisible();
    await page.mouse.move(x + width / 4, y + height / 2, { steps: 10 });
    await page.mouse.up();

    await expect(app.getText('2 of 5 · Light')).toBeVisible();
    await app.openReflection();
    await expect(app.getText('Effort 2 of 5')).toBeVisible();
});

for (const { chartName, expectedText } of [
    { chartName: 'Resists and opens', expectedText: 'Today: 3 resists, 1 open' },
    { chartName: 'Time on blocked apps', expectedText: 'Today: 10 min' },
]) {
    test(`a tap on the last day of the "${chartName}" chart shows today's numbers`, async ({ app, phone }) => {
        await phone.openScenario('established');
        await app.tapButton('Stats');
        const chart = app.getChart(chartName);

        await chart.click({ position: await getPosition(chart, 0.99) });

        await expect(app.getText(expectedText)).toBeVisible();
    });
}
