import { randomUUID } from 'node:crypto';
import { type ModelApi, type VendorReply, writeEventStream } from './modelApi';

const USAGE = { input_tokens: 10, output_tokens: 10, total_tokens: 20 };

function listOutputEvents(reply: VendorReply): { type: string; [field: string]: unknown }[] {
    const id = randomUUID();
    if ('toolName' in reply) {
        const item = {
            type: 'function_call',
            call_id: id,
            name: reply.toolName,
            arguments: JSON.stringify(reply.input),
        };
        return [{ type: 'response.output_item.done', item }];
    }
    const item = { type: 'message', id: `msg_${id}`, role: 'assistant' };
    return [
        { type: 'response.output_item.added', item: { ...item, content: [] } },
        { type: 'response.output_text.delta', item_id: item.id, delta: reply.text },
        { type: 'response.output_item.done', item: { ...item, content: [{ type: 'output_text', text: reply.text }] } },
    ];
}

/** The OpenAI Responses API. */
export const codexApi: ModelApi = {
    pathPattern: /^\/v1\/responses$/,
    // The request for a title also declares the tools, but asks for structured output.
    isConversationRequest: (body) => !body.includes('"type":"json_schema"'),
    createCommandCall: (cmd) => ({
        toolName: 'exec_command',
        input: { cmd, sandbox_permissions: 'require_escalated', justification: 'The test needs it.' },
    }),
    createWriteCall: (filePath, content) => {
        const patch = `*** Begin Patch\n*** Add File: ${filePath}\n${content.trimEnd().replace(/^/gm, '+')}\n*** End Patch`;
        return { toolName: 'exec_command', input: { cmd: `apply_patch <<'EOF'\n${patch}\nEOF\n` } };
    },
    writeReply: (response, reply) => {
        const id = `resp_${randomUUID()}`;
        writeEventStream(response, [
            { type: 'response.created', response: { id } },
            ...listOutputEvents(reply),
            { type: 'response.completed', response: { id, usage: USAGE } },
        ]);
    },
};
