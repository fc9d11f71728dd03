import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLoopbackUrl } from './dev/ports';
import { buildApiEnvironment, buildManageCommand } from './dev/serverCommands';
import { BASE_PORT, findChromiumPath, getWorkerPorts, RUN_DIRECTORY, WORKER_COUNT } from './e2e/environment';

// The timeouts only end a run that hangs. They are long enough for an overloaded machine.
const SERVER_START_TIMEOUT_MS = 600_000;
const TEST_TIMEOUT_MS = 300_000;
const STEP_TIMEOUT_MS = 30_000;

const apiServers = Array.from({ length: WORKER_COUNT }, (_, parallelIndex) => {
    const ports = getWorkerPorts(parallelIndex);
    const databasePath = path.join(RUN_DIRECTORY, `database-${parallelIndex}.sqlite3`);
    const logPath = path.join(RUN_DIRECTORY, `django-${parallelIndex}.log`);
    const runCommand = buildManageCommand(`runserver 127.0.0.1:${ports.api} --noreload`);
    return {
        name: 'django',
        command: `rm -f "${databasePath}"* && ${buildManageCommand('migrate')} && ${runCommand} > "${logPath}" 2>&1`,
        env: { ...buildApiEnvironment(ports), DATABASE_URL: `sqlite:///${databasePath}` },
        url: `${getLoopbackUrl(ports.api)}/health`,
        timeout: SERVER_START_TIMEOUT_MS,
    };
});

mkdirSync(RUN_DIRECTORY, { recursive: true });

export default defineConfig({
    outputDir: path.join(RUN_DIRECTORY, 'results'),
    fullyParallel: true,
    workers: WORKER_COUNT,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: TEST_TIMEOUT_MS,
    expect: { timeout: STEP_TIMEOUT_MS },
    use: {
        actionTimeout: STEP_TIMEOUT_MS,
        baseURL: getLoopbackUrl(BASE_PORT),
        colorScheme: 'dark',
        locale: 'en-US',
        timezoneId: 'America/New_York',
        screenshot: 'only-on-failure',
        // Font hinting changes the width of text, and phones do not apply it.
        launchOptions: { executablePath: findChromiumPath(), args: ['--font-render-hinting=none'] },
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
        {
            name: 'screenshots',
            testDir: 'e2e/screenshots',
            use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
        },
    ],
    webServer: [
        {
            name: 'preview',
            command: 'npx tsx dev/preview/server/main.ts',
            env: { PORT: String(BASE_PORT), OUTPUT_DIRECTORY: path.join(RUN_DIRECTORY, 'preview') },
            url: getLoopbackUrl(BASE_PORT),
            timeout: SERVER_START_TIMEOUT_MS,
        },
        ...apiServers,
    ],
});
