import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ServerPorts } from '../dev/serverCommands';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The preview's port. A run also uses the `2 * WORKER_COUNT` ports after it. */
export const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8200);
export const WORKER_COUNT = 3;
export const RUN_DIRECTORY = path.resolve(__dirname, `../build/e2e-${BASE_PORT}`);

/** The model mode is global to a model server, so each worker has a model port and a Django server of its own. */
export function getWorkerPorts(parallelIndex: number): ServerPorts {
    if (parallelIndex >= WORKER_COUNT) {
        throw new RangeError(`--workers must be at most ${WORKER_COUNT}; received parallelIndex ${parallelIndex}`);
    }
    const api = BASE_PORT + 1 + 2 * parallelIndex;
    return { preview: BASE_PORT, api, model: api + 1 };
}

export function findChromiumPath(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidatePaths = CHROMIUM_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
    const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
    if (chromiumPath === undefined) {
        throw new Error(`CHROMIUM_PATH is unset, and PATH has none of ${CHROMIUM_NAMES.join(', ')}`);
    }
    return chromiumPath;
}
