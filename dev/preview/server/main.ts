import { mkdir, readdir, readFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';
import { createConnectMiddleware, loadConfig, runBuild } from 'metro';
import { DEVELOPMENT_PORTS, getLoopbackUrl } from '../../ports';

const ENTRY_PATH = 'dev/preview/index.ts';
const METRO_CONFIG_PATH = 'dev/preview/metro.config.js';
const STATIC_DIRECTORIES = ['dev/preview/public', 'src/assets/fonts', 'design'];
const CONTENT_TYPES: Record<string, string> = {
    '.css': 'text/css',
    '.html': 'text/html',
    '.js': 'text/javascript',
    '.svg': 'image/svg+xml',
    '.ttf': 'font/ttf',
};

const port = Number(process.env.PORT ?? DEVELOPMENT_PORTS.preview);
/** When set, one minified production bundle is built there and served. Otherwise Metro rebuilds on each reload. */
const outputDirectory = process.env.OUTPUT_DIRECTORY;

function createFileHandler(filePath: string): RequestListener {
    return async (_request, response) => {
        response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'text/plain');
        response.end(await readFile(filePath));
    };
}

async function createStaticHandlers(): Promise<Map<string, RequestListener>> {
    const handlersByPath = new Map<string, RequestListener>();
    for (const directory of STATIC_DIRECTORIES) {
        const fileNames = (await readdir(directory)).filter(fileName => path.extname(fileName) in CONTENT_TYPES);
        for (const fileName of fileNames) {
            const urlPath = fileName === 'index.html' ? '/' : `/${fileName}`;
            handlersByPath.set(urlPath, createFileHandler(path.join(directory, fileName)));
        }
    }
    return handlersByPath;
}

async function createBundleHandler(): Promise<RequestListener> {
    const config = await loadConfig({ config: path.resolve(METRO_CONFIG_PATH), port });
    if (outputDirectory === undefined) {
        const { metroServer } = await createConnectMiddleware(config, { watch: true });
        return (request, response) =>
            metroServer.processRequest(request, response, () => response.writeHead(404).end());
    }
    const bundlePath = path.join(outputDirectory, 'preview.js');
    await mkdir(outputDirectory, { recursive: true });
    await runBuild(config, { entry: ENTRY_PATH, platform: 'web', dev: false, minify: true, out: bundlePath });
    return createFileHandler(bundlePath);
}

async function startServer(): Promise<void> {
    const staticHandlers = await createStaticHandlers();
    const bundleHandler = await createBundleHandler();
    const server = createServer((request, response) => {
        const [urlPath = ''] = (request.url ?? '').split('?');
        const handler = staticHandlers.get(urlPath) ?? bundleHandler;
        handler(request, response);
    });
    server.listen(port, '127.0.0.1', () => console.log(`Preview listening on ${getLoopbackUrl(port)}`));
}

startServer();
