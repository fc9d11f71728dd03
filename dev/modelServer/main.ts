import { createModelServer } from './createModelServer';

const HOST = '127.0.0.1';

const port = Number(process.env.PORT ?? 8001);
const responseDelayMs = Number(process.env.RESPONSE_DELAY_MS ?? 0);

createModelServer(responseDelayMs).listen(port, HOST, () => {
    console.log(`Fake model server listening on http://${HOST}:${port}`);
});
