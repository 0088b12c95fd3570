import type { ApprovalGate, GateParameter } from '@sidedesk/protocol';
import { z } from 'zod';

export const INPUT_TREE =
    'executions[id,settled,input[message,parameters[name,type,choices,defaultParameterValue[value]]]]';

const ENVIRONMENT_NAME_PATTERN = /^(?:(?:deploy|target)_?)?env(?:ironment)?$/i;

/** Jenkins omits the value of a password, file or credentials parameter. */
export const parameterValueSchema = z.union([z.string(), z.boolean()]).optional().catch(undefined);

const parameterDefinitionSchema = z.object({
    name: z.string(),
    type: z.string(),
    choices: z.array(z.string()).catch([]),
    defaultParameterValue: z.object({ value: parameterValueSchema }).nullish(),
});

export const inputExecutionSchema = z.object({
    id: z.string(),
    settled: z.boolean(),
    input: z.object({ message: z.string(), parameters: z.array(parameterDefinitionSchema).default([]) }),
});
export type InputExecution = z.infer<typeof inputExecutionSchema>;

/** Jenkins has no environments. By convention, a build parameter such as `DEPLOY_ENV` names the target. */
export function isEnvironmentParameter(name: string): boolean {
    return ENVIRONMENT_NAME_PATTERN.test(name);
}

/** Returns undefined for a parameter that has to be filled in on Jenkins's own form. */
function toGateParameter(definition: z.infer<typeof parameterDefinitionSchema>): GateParameter | undefined {
    const { name, type, choices } = definition;
    const defaultValue = String(definition.defaultParameterValue?.value ?? '');
    switch (type) {
        case 'ChoiceParameterDefinition':
            return { name, defaultValue, choices };
        case 'BooleanParameterDefinition':
            return { name, defaultValue, choices: ['true', 'false'] };
        case 'StringParameterDefinition':
        case 'TextParameterDefinition':
            return defaultValue === '' ? undefined : { name, defaultValue, choices: [] };
        default:
            return undefined;
    }
}

export function toGate({ id, input }: InputExecution, buildEnvironment: string | null): ApprovalGate {
    const parameters = input.parameters.flatMap((definition) => toGateParameter(definition) ?? []);
    return {
        id,
        label: input.message,
        // An input that asks for the environment overrides that of the build.
        environment: parameters.some(({ name }) => isEnvironmentParameter(name)) ? null : buildEnvironment,
        parameters,
        unavailableReason: parameters.length < input.parameters.length ? 'needs_parameters' : null,
    };
}

export function createInputForm(parameterValues: Record<string, string>): URLSearchParams {
    const parameter = Object.entries(parameterValues).map(([name, value]) => ({ name, value }));
    return new URLSearchParams({ json: JSON.stringify({ parameter }) });
}
