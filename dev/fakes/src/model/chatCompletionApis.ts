/** The two agents that use the OpenAI Chat Completions API. */
import { randomUUID } from 'node:crypto';
import { type ModelApi, type VendorReply, writeEventStream, writeJson } from './modelApi';

const USAGE = { prompt_tokens: 10, completion_tokens: 10, total_tokens: 20 };

function createMessage(reply: VendorReply): object {
    if ('text' in reply) {
        return { role: 'assistant', content: reply.text };
    }
    const call = { name: reply.toolName, arguments: JSON.stringify(reply.input) };
    return { role: 'assistant', tool_calls: [{ index: 0, id: randomUUID(), type: 'function', function: call }] };
}

const chatCompletionApi: Pick<ModelApi, 'pathPattern' | 'writeReply'> = {
    pathPattern: /^\/v1\/chat\/completions$/,
    writeReply: (response, reply, { body }) => {
        const completion = { id: randomUUID(), model: 'fake', created: 0 };
        const lastChoice = { index: 0, finish_reason: 'text' in reply ? 'stop' : 'tool_calls' };
        if (body.includes('"stream":true')) {
            writeEventStream(response, [
                { ...completion, choices: [{ index: 0, delta: createMessage(reply) }] },
                { ...completion, choices: [{ ...lastChoice, delta: {} }], usage: USAGE },
            ]);
        } else {
            writeJson(response, { ...completion, choices: [{ ...lastChoice, message: createMessage(reply) }] });
        }
    },
};

export const qwenApi: ModelApi = {
    ...chatCompletionApi,
    isConversationRequest: (body) => body.includes('"name":"run_shell_command"'),
    createCommandCall: (command) => ({ toolName: 'run_shell_command', input: { command, is_background: false } }),
    createWriteCall: (filePath, content) => ({ toolName: 'write_file', input: { file_path: filePath, content } }),
};

export const openCodeApi: ModelApi = {
    ...chatCompletionApi,
    isConversationRequest: (body) => body.includes('"name":"bash"'),
    createCommandCall: (command) => ({ toolName: 'bash', input: { command } }),
    createWriteCall: (filePath, content) => ({ toolName: 'write', input: { filePath, content } }),
};
