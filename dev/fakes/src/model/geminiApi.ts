import { type ModelApi, writeEventStream, writeJson } from './modelApi';

const SHELL_TOOL_NAME = 'run_shell_command';

export const geminiApi: ModelApi = {
    pathPattern: /:(streamG|g)enerateContent/,
    shellToolName: SHELL_TOOL_NAME,
    writeReply: (response, reply, requestUrl) => {
        const part = 'text' in reply ? reply : { functionCall: { name: SHELL_TOOL_NAME, args: reply } };
        const body = {
            candidates: [{ content: { role: 'model', parts: [part] }, finishReason: 'STOP' }],
            usageMetadata: { promptTokenCount: 10, candidatesTokenCount: 10, totalTokenCount: 20 },
        };
        if (requestUrl.includes('alt=sse')) {
            writeEventStream(response, [body]);
        } else {
            writeJson(response, body);
        }
    },
};
