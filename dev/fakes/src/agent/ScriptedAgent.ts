import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import type { AgentDriver, AgentDriverClass, DriverEvent } from '@sidedesk/daemon/agents/agentDriver';
import pino from 'pino';

interface JsonMessage {
    id?: string | number;
    method?: string;
}

/** The vendor's end of a driver's streams. A test writes the vendor's output and reads what the driver did. */
export class ScriptedAgent {
    readonly driver: AgentDriver;
    readonly events: DriverEvent[] = [];
    readonly receivedMessages: JsonMessage[] = [];
    readonly logLines: string[] = [];
    private readonly stdout = new PassThrough();

    /** Replies to each JSON-RPC request whose method is in `resultsByMethod`. */
    constructor(Driver: AgentDriverClass, resultsByMethod: Record<string, object> = {}) {
        const stdin = new PassThrough();
        createInterface({ input: stdin }).on('line', (line) => {
            const message = JSON.parse(line) as JsonMessage;
            const result = resultsByMethod[message.method ?? ''];
            this.receivedMessages.push(message);
            if (result) {
                this.writeOutput({ jsonrpc: '2.0', id: message.id, result });
            }
        });
        this.driver = new Driver({
            stdin,
            stdout: this.stdout,
            workingDirectory: '/home/ada/shop',
            settings: {},
            logger: pino({}, { write: (line) => this.logLines.push(line) }),
            emitEvent: (event) => this.events.push(event),
        });
    }

    writeOutput(...messages: object[]): void {
        messages.forEach((message) => this.stdout.write(`${JSON.stringify(message)}\n`));
    }

    listEvents(...types: DriverEvent['type'][]): DriverEvent[] {
        return this.events.filter(({ type }) => types.includes(type));
    }

    listRequests(method: string): JsonMessage[] {
        return this.receivedMessages.filter((message) => message.method === method);
    }

    findReply(requestId: string): JsonMessage | undefined {
        return this.receivedMessages.find(({ id }) => id === requestId);
    }
}
