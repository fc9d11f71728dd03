import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import * as v from 'valibot';

import { buildCompletion, buildReflectionText, parseReflectionInput, SELF_HARM_SIGNAL } from './completions';
import { MODEL_MODES, type ModelMode } from './modes';

/** Longer than the app's 8 s timeout. */
const DELAY_MODE_DURATION_MS = 10_000;

/** The preview runs on a different port in development and in the end-to-end tests. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const modeRequestSchema = v.object({ mode: v.picklist(MODEL_MODES) });

type Reply = { status: number; body?: object };

function buildErrorReply(status: number, message: string): Reply {
    return { status, body: { error: { message } } };
}

function getCorsHeaders({ url, headers: { origin = '' } }: IncomingMessage): Record<string, string> {
    if (url !== '/mode' || !LOOPBACK_ORIGIN_PATTERN.test(origin)) {
        return {};
    }
    return {
        'Access-Control-Allow-Origin': origin,
        'Access-Control-Allow-Methods': 'GET, PUT',
        'Access-Control-Allow-Headers': 'Content-Type',
        Vary: 'Origin',
    };
}

async function createCompletionReply(requestBody: unknown, mode: ModelMode, responseDelayMs: number): Promise<Reply> {
    const input = parseReflectionInput(requestBody);
    switch (mode) {
        case 'text':
        case 'delay':
            await sleep(mode === 'delay' ? DELAY_MODE_DURATION_MS : responseDelayMs);
            return { status: 200, body: buildCompletion(buildReflectionText(input)) };
        case 'error':
            return buildErrorReply(500, 'The fake model server is in error mode.');
        case 'empty':
            return { status: 200, body: buildCompletion('') };
        case 'refusal':
            return { status: 200, body: buildCompletion(null, 'I cannot help with that request.') };
        case 'self_harm':
            return { status: 200, body: buildCompletion(SELF_HARM_SIGNAL) };
    }
}

/** Creates a chat-completions server. In `text` mode it answers after `responseDelayMs`. */
export function createModelServer(responseDelayMs: number): Server {
    let mode: ModelMode = 'text';

    async function routeRequest(request: IncomingMessage): Promise<Reply> {
        const route = `${request.method} ${request.url}`;
        switch (route) {
            case 'OPTIONS /mode':
                return { status: 204 };
            case 'GET /mode':
                return { status: 200, body: { mode } };
            case 'PUT /mode':
                mode = v.parse(modeRequestSchema, await readJson(request)).mode;
                return { status: 200, body: { mode } };
            case 'POST /v1/chat/completions':
                return createCompletionReply(await readJson(request), mode, responseDelayMs);
            default:
                return buildErrorReply(404, `No route matches ${route}.`);
        }
    }

    return createServer(async (request, response) => {
        const reply = await routeRequest(request).catch((error: Error) => buildErrorReply(400, error.message));
        response.writeHead(reply.status, { 'Content-Type': 'application/json', ...getCorsHeaders(request) });
        response.end(JSON.stringify(reply.body));
    });
}
