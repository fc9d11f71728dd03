import { once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import { createModelServer } from '../dev/modelServer/createModelServer';
import { getLoopbackUrl } from '../dev/ports';
import type { ServerUrls } from '../dev/preview/globals';
import { getWorkerPorts } from './environment';
import { PhoneDriver, SCREEN_SIZES, type ScreenSize } from './PhoneDriver';

const HTTP_ERROR_PATTERN = /^Failed to load resource: the server responded with a status of (\d+)/;

interface Fixtures {
    /** An option: `test.use({ screenSize: 'small' })` sets the viewport and the safe-area insets. */
    screenSize: ScreenSize;
    /** The worker's Django server, and a fake model server that lasts for this test only. */
    serverUrls: ServerUrls;
    /** Fails the test on a page error or console error. Chromium logs each HTTP error status as a console error. */
    errorMonitor: { allowHttpStatus(status: number): void };
    phone: PhoneDriver;
}

export const test = baseTest.extend<Fixtures>({
    screenSize: ['standard', { option: true }],

    viewport: async ({ screenSize }, provide) => {
        const { width, height } = SCREEN_SIZES[screenSize];
        await provide({ width, height });
    },

    serverUrls: [
        async ({ context }, provide, { parallelIndex }) => {
            const ports = getWorkerPorts(parallelIndex);
            const serverUrls = { api: getLoopbackUrl(ports.api), model: getLoopbackUrl(ports.model) };
            const modelServer = createModelServer(0).listen(ports.model, '127.0.0.1');
            await once(modelServer, 'listening');
            await context.addInitScript(value => {
                window.previewServerUrls = value;
            }, serverUrls);
            await provide(serverUrls);
            modelServer.close().closeAllConnections();
            await once(modelServer, 'close');
        },
        { auto: true },
    ],

    errorMonitor: [
        async ({ page }, provide) => {
            const errors: string[] = [];
            const allowedStatuses = new Set<number>();
            page.on('pageerror', error => errors.push(error.stack ?? error.message));
            page.on('console', message => {
                const httpStatus = Number(HTTP_ERROR_PATTERN.exec(message.text())?.[1]);
                if (message.type() === 'error' && !allowedStatuses.has(httpStatus)) {
                    errors.push(`${message.text()} (${message.location().url})`);
                }
            });
            await provide({ allowHttpStatus: status => allowedStatuses.add(status) });
            expect(errors, 'page errors and console errors').toEqual([]);
        },
        { auto: true },
    ],

    phone: async ({ page, context, screenSize }, provide) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SCREEN_SIZES[screenSize].insets });
        await provide(new PhoneDriver(page));
    },
});

export { expect };
