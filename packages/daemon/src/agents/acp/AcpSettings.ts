import type { ClientConnection } from '@agentclientprotocol/sdk';
import type { AgentOption, SessionSettings } from '@sidedesk/protocol';
import { z } from 'zod';
import type { ConversationOptions } from '../agentDriver';

const labelSchema = z.object({ name: z.string(), description: z.string().optional().catch(undefined) });
const selectValueSchema = labelSchema
    .extend({ value: z.string() })
    .transform(({ value, ...label }) => ({ id: value, ...label }));
const selectGroupSchema = z.object({ options: z.array(selectValueSchema) }).transform(({ options }) => options);
const selectSchema = z.object({
    id: z.string(),
    category: z.string(),
    currentValue: z.string(),
    options: z.array(z.union([selectValueSchema, selectGroupSchema])),
});
const modelSchema = labelSchema
    .extend({ modelId: z.string() })
    .transform(({ modelId, ...label }) => ({ id: modelId, ...label }));

/** Agents report their settings as `configOptions`, or in the older `modes` and `models`. */
const reportSchema = z
    .object({
        configOptions: z.array(selectSchema.nullable().catch(null)).nullish(),
        modes: z
            .object({ currentModeId: z.string(), availableModes: z.array(labelSchema.extend({ id: z.string() })) })
            .nullish(),
        models: z.object({ currentModelId: z.string(), availableModels: z.array(modelSchema) }).nullish(),
    })
    .catch({});

const SETTINGS = [
    { key: 'modeId', category: 'mode', listName: 'modes', method: 'session/set_mode' },
    { key: 'modelId', category: 'model', listName: 'models', method: 'session/set_model' },
] as const;

/** Keeps the mode and model of an ACP session equal to the user's choice. */
export class AcpSettings {
    private readonly requestedSettings: SessionSettings;
    private readonly agentSettings: SessionSettings = {};
    private readonly configIds: SessionSettings = {};

    constructor(
        private readonly agent: ClientConnection['agent'],
        private readonly options: ConversationOptions,
    ) {
        this.requestedSettings = { ...options.settings };
    }

    /** Takes the result of `session/new` or `session/load`, or a `config_option_update`. Returns the current values. */
    readReport(report: unknown): SessionSettings {
        const { configOptions, modes, models } = reportSchema.parse(report);
        const olderValues = { modeId: modes?.currentModeId, modelId: models?.currentModelId };
        const olderLists = { modes: modes?.availableModes, models: models?.availableModels };
        for (const { key, category, listName } of SETTINGS) {
            const select = configOptions?.find((configOption) => configOption?.category === category);
            const choices: AgentOption[] | undefined = select?.options.flat() ?? olderLists[listName];
            if (choices) {
                this.configIds[key] = select?.id;
                this.agentSettings[key] = select?.currentValue ?? olderValues[key];
                this.options.emitEvent({ type: 'options', options: { [listName]: choices } });
            }
        }
        return this.agentSettings;
    }

    requestChanges(changes: SessionSettings): void {
        Object.assign(this.requestedSettings, changes);
    }

    /** For a change that the agent made itself, as when it leaves plan mode. */
    adoptChanges(changes: SessionSettings): void {
        Object.assign(this.agentSettings, changes);
        this.requestChanges(changes);
        this.options.emitEvent({ type: 'settings', settings: changes });
    }

    async sendChanges(sessionId: string): Promise<void> {
        // The agent's report of one change also repeats the old value of the other.
        const settings = { ...this.requestedSettings };
        for (const { key, method } of SETTINGS) {
            const value = (settings[key] ??= this.agentSettings[key]);
            const configId = this.configIds[key];
            if (this.agentSettings[key] !== undefined && this.agentSettings[key] !== value) {
                await (configId
                    ? this.agent.request('session/set_config_option', { sessionId, configId, value })
                    : this.agent.request(method, { sessionId, [key]: value }));
            }
        }
        this.adoptChanges(settings);
    }
}
