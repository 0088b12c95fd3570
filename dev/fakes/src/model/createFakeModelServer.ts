import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listenOnLoopback, LOOPBACK_HOST } from '../loopback';
import { anthropicApi } from './anthropicApi';
import { geminiApi } from './geminiApi';
import { type ModelReply, writeJson } from './modelApi';

const MODEL_APIS = [anthropicApi, geminiApi];
const AUXILIARY_REPLY: ModelReply = { text: '{}' };
const FINAL_REPLY: ModelReply = { text: 'Finished.' };

export interface FakeModelServer {
    url: string;
    /** The bodies of the conversation's requests, without the auxiliary ones. */
    requestBodies: string[];
    stop: () => void;
}

/** Answers an agent CLI's model requests with `replies` in order, and with "Finished." after them. */
export async function createFakeModelServer(replies: ModelReply[]): Promise<FakeModelServer> {
    const requestBodies: string[] = [];

    async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
        const requestUrl = request.url ?? '';
        const body = await readText(request);
        const api = MODEL_APIS.find(({ pathPattern }) => pathPattern.test(requestUrl));
        if (!api) {
            writeJson(response, {}, 404);
        } else if (body.includes(`"name":"${api.shellToolName}"`)) {
            api.writeReply(response, replies[requestBodies.length] ?? FINAL_REPLY, requestUrl);
            requestBodies.push(body);
        } else {
            api.writeReply(response, AUXILIARY_REPLY, requestUrl);
        }
    }

    const server = createServer(
        (request, response) => void handleRequest(request, response).catch(() => response.destroy()),
    );
    const port = await listenOnLoopback(server);
    return { url: `http://${LOOPBACK_HOST}:${port}`, requestBodies, stop: () => server.close().closeAllConnections() };
}
