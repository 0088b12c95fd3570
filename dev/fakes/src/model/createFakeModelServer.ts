import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listenOnLoopback, LOOPBACK_HOST } from '../loopback';
import { anthropicApi } from './anthropicApi';
import { openCodeApi, qwenApi } from './chatCompletionApis';
import { codexApi } from './codexApi';
import { geminiApi } from './geminiApi';
import { type ModelApi, type ModelReply, type VendorReply, writeJson } from './modelApi';

/** The only key that the server accepts. */
export const FAKE_API_KEY = 'dummy-key';

const MODEL_APIS = [anthropicApi, codexApi, geminiApi, openCodeApi, qwenApi];
const AUXILIARY_REPLY: VendorReply = { text: '{}' };
const FINAL_REPLY: VendorReply = { text: 'Finished.' };

export interface FakeModelServer {
    url: string;
    /** The bodies of the conversation's requests, without the auxiliary ones. */
    requestBodies: string[];
    stop: () => void;
}

function convertReply(api: ModelApi, reply: ModelReply, requestBody: string): VendorReply {
    if (typeof reply === 'function') {
        return convertReply(api, reply(requestBody), requestBody);
    }
    if ('command' in reply) {
        return api.createCommandCall(reply.command);
    }
    return 'filePath' in reply ? api.createWriteCall(reply.filePath, reply.content) : reply;
}

/** Answers an agent CLI's model requests with `replies` in order, and with "Finished." after them. */
export async function createFakeModelServer(replies: ModelReply[]): Promise<FakeModelServer> {
    const requestBodies: string[] = [];

    async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
        const url = request.url ?? '';
        const body = await readText(request);
        const apis = MODEL_APIS.filter(({ pathPattern }) => pathPattern.test(url));
        const conversationApi = apis.find((api) => api.isConversationRequest(body));
        if (!apis[0]) {
            writeJson(response, {}, 404);
        } else if (!JSON.stringify(request.headers).includes(FAKE_API_KEY)) {
            writeJson(response, { error: { code: 401, message: 'Invalid API key' } }, 401);
        } else if (conversationApi) {
            const reply = convertReply(conversationApi, replies[requestBodies.length] ?? FINAL_REPLY, body);
            requestBodies.push(body);
            conversationApi.writeReply(response, reply, { url, body });
        } else {
            apis[0].writeReply(response, AUXILIARY_REPLY, { url, body });
        }
    }

    const server = createServer(
        (request, response) => void handleRequest(request, response).catch(() => response.destroy()),
    );
    const port = await listenOnLoopback(server);
    return { url: `http://${LOOPBACK_HOST}:${port}`, requestBodies, stop: () => server.close().closeAllConnections() };
}
