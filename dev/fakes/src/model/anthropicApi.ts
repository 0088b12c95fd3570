import { randomUUID } from 'node:crypto';
import { type ModelApi, type VendorReply, writeEventStream } from './modelApi';

const USAGE = { input_tokens: 10, output_tokens: 10 };

function describeContent(reply: VendorReply): { block: object; delta: object; stopReason: string } {
    if ('text' in reply) {
        return {
            block: { type: 'text', text: '' },
            delta: { type: 'text_delta', text: reply.text },
            stopReason: 'end_turn',
        };
    }
    return {
        block: { type: 'tool_use', id: `toolu_${randomUUID()}`, name: reply.toolName, input: {} },
        delta: { type: 'input_json_delta', partial_json: JSON.stringify(reply.input) },
        stopReason: 'tool_use',
    };
}

export const anthropicApi: ModelApi = {
    pathPattern: /^\/v1\/messages(\?|$)/,
    isConversationRequest: (body) => body.includes('"name":"Bash"'),
    createCommandCall: (command) => ({ toolName: 'Bash', input: { command } }),
    createWriteCall: (filePath, content) => ({ toolName: 'Write', input: { file_path: filePath, content } }),
    writeReply: (response, reply) => {
        const { block, delta, stopReason } = describeContent(reply);
        const message = { id: `msg_${randomUUID()}`, type: 'message', role: 'assistant', model: 'fake', content: [] };
        writeEventStream(response, [
            { type: 'message_start', message: { ...message, usage: USAGE } },
            { type: 'content_block_start', index: 0, content_block: block },
            { type: 'content_block_delta', index: 0, delta },
            { type: 'content_block_stop', index: 0 },
            { type: 'message_delta', delta: { stop_reason: stopReason }, usage: USAGE },
            { type: 'message_stop' },
        ]);
    },
};
