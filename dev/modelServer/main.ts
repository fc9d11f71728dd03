import { DEVELOPMENT_PORTS } from '../ports';
import { createModelServer } from './createModelServer';

const HOST = '127.0.0.1';

const port = Number(process.env.PORT ?? DEVELOPMENT_PORTS.model);
const responseDelayMs = Number(process.env.RESPONSE_DELAY_MS ?? 0);

createModelServer(responseDelayMs).listen(port, HOST, () => {
    console.log(`Fake model server listening on http://${HOST}:${port}`);
});
