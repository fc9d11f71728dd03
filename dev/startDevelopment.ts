import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import { DEVELOPMENT_PORTS, getLoopbackUrl } from './ports';
import { buildApiEnvironment, buildManageCommand } from './serverCommands';

/** Long enough to see the loading state, as with a real model. */
const MODEL_RESPONSE_DELAY_MS = 1200;
const POLL_INTERVAL_MS = 500;

const { api, model, metro, preview } = DEVELOPMENT_PORTS;
const apiHost = process.env.API_HOST ?? '127.0.0.1';

const addressList = `
  Browser preview    ${getLoopbackUrl(preview)}
  Django API         ${getLoopbackUrl(api)}
  Fake model server  ${getLoopbackUrl(model)}
  Metro for phones   ${getLoopbackUrl(metro)}

  Ctrl-C stops all of them.
`;

async function waitUntilListening(url: string): Promise<void> {
    while ((await fetch(url).catch(() => null)) === null) {
        // An unreferenced timer lets this process exit when a server fails to start.
        await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
}

const migration = spawnSync(buildManageCommand('migrate --verbosity 0'), { shell: true, stdio: 'inherit' });
if (migration.status !== 0) {
    console.error(`migrate exited with status ${migration.status}. It requires "poetry -C server install".`);
    process.exit(1);
}

const { result } = concurrently(
    [
        {
            name: 'django',
            command: buildManageCommand(`runserver ${apiHost}:${api}`),
            env: buildApiEnvironment(DEVELOPMENT_PORTS),
        },
        {
            name: 'model',
            command: 'npx tsx dev/modelServer/main.ts',
            env: { PORT: model, RESPONSE_DELAY_MS: MODEL_RESPONSE_DELAY_MS },
        },
        { name: 'metro', command: `npx react-native start --port ${metro} --no-interactive` },
        { name: 'preview', command: 'npx tsx dev/preview/server/main.ts', env: { PORT: preview } },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'magenta', 'blue', 'cyan'], padPrefix: true },
);

result.catch(() => {
    // concurrently has already printed which command failed.
    process.exitCode = 1;
});

// Printed last, so that the servers' start-up output does not scroll the addresses away.
Promise.all([
    waitUntilListening(`${getLoopbackUrl(api)}/health`),
    waitUntilListening(`${getLoopbackUrl(model)}/mode`),
    waitUntilListening(`${getLoopbackUrl(metro)}/status`),
    waitUntilListening(getLoopbackUrl(preview)),
]).then(() => console.log(addressList));
