import { type ModelApi, writeEventStream, writeJson } from './modelApi';

export const geminiApi: ModelApi = {
    pathPattern: /:(streamG|g)enerateContent/,
    // The model router's request quotes earlier tool calls. It retries, with delays, a reply that is not JSON.
    isConversationRequest: (body) => body.includes('"functionDeclarations"'),
    createCommandCall: (command) => ({ toolName: 'run_shell_command', input: { command } }),
    createWriteCall: (filePath, content) => ({ toolName: 'write_file', input: { file_path: filePath, content } }),
    writeReply: (response, reply, { url }) => {
        const part = 'text' in reply ? reply : { functionCall: { name: reply.toolName, args: reply.input } };
        const body = {
            candidates: [{ content: { role: 'model', parts: [part] }, finishReason: 'STOP' }],
            usageMetadata: { promptTokenCount: 10, candidatesTokenCount: 10, totalTokenCount: 20 },
        };
        if (url.includes('alt=sse')) {
            writeEventStream(response, [body]);
        } else {
            writeJson(response, body);
        }
    },
};
