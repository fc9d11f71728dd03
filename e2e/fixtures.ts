import { once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import { createModelServer } from '../dev/modelServer/createModelServer';
import { getLoopbackUrl } from '../dev/ports';
import type { ServerUrls } from '../dev/preview/globals';
import { AppDriver } from './AppDriver';
import { getWorkerPorts } from './environment';
import { PhoneDriver } from './PhoneDriver';

export interface Fixtures {
    /** The worker's Django server, and a fake model server that lasts for this test only. */
    serverUrls: ServerUrls;
    /** Fails the test on a page error or console error. Chromium logs each HTTP error status as a console error. */
    errorMonitor: { allowHttpStatus(status: number): void; allowConsoleError(substring: string): void };
    phone: PhoneDriver;
    app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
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
            const allowedSubstrings: string[] = [];
            page.on('pageerror', error => errors.push(error.stack ?? error.message));
            page.on('console', message => {
                const isAllowed = allowedSubstrings.some(substring => message.text().includes(substring));
                if (message.type() === 'error' && !isAllowed) {
                    errors.push(`${message.text()} (${message.location().url})`);
                }
            });
            await provide({
                allowHttpStatus: status => allowedSubstrings.push(`the server responded with a status of ${status}`),
                allowConsoleError: substring => allowedSubstrings.push(substring),
            });
            expect(errors, 'page errors and console errors').toEqual([]);
        },
        { auto: true },
    ],

    phone: async ({ page, context }, provide) => {
        const phone = new PhoneDriver(page, await context.newCDPSession(page));
        await phone.setScreenSize('standard');
        await provide(phone);
    },

    app: ({ page, phone }, provide) => provide(new AppDriver(page, phone)),
});

export { expect };
