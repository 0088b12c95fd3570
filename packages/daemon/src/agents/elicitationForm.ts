/** The forms of the Model Context Protocol, which both ACP and Codex pass on. */
import type { ChoiceField, FieldValue } from '@sidedesk/protocol';
import { z } from 'zod';

const titledValuesSchema = z.array(z.object({ const: z.string(), title: z.string() })).nullish();
const enumerationSchema = z.object({
    enum: z.array(z.string()).nullish(),
    oneOf: titledValuesSchema,
    anyOf: titledValuesSchema,
});
const propertySchema = enumerationSchema.extend({
    type: z.enum(['string', 'number', 'integer', 'boolean', 'array']),
    title: z.string().nullish(),
    description: z.string().nullish(),
    items: enumerationSchema.optional(),
});
type Property = z.infer<typeof propertySchema>;

const requestSchema = z.object({
    message: z.string(),
    requestedSchema: z.object({
        properties: z.record(z.string(), propertySchema).default({}),
        required: z.array(z.string()).nullish(),
    }),
});

type PropertyValue = string | number | boolean | string[];
export type ElicitationContent = Record<string, PropertyValue>;

export interface ElicitationForm {
    message: string;
    fields: ChoiceField[];
    /** Undefined when the form cannot carry one of the values, such as free text for an enumeration. */
    createContent: (values: FieldValue[]) => ElicitationContent | undefined;
}

const BOOLEAN_CHOICES = [
    { const: 'true', title: 'Yes' },
    { const: 'false', title: 'No' },
];

function listChoices(property: Property): { const: string; title: string }[] {
    const { enum: values, oneOf, anyOf } = property.items ?? property;
    const choices = oneOf ?? anyOf ?? values?.map((value) => ({ const: value, title: value })) ?? [];
    return property.type === 'boolean' ? BOOLEAN_CHOICES : choices;
}

function convertValue(property: Property, { choiceIndexes, text }: FieldValue): PropertyValue | undefined {
    const choices = listChoices(property);
    if (choices.length > 0 && text !== '') {
        return undefined;
    }
    const selectedValues = choices.filter((_, index) => choiceIndexes.includes(index)).map((choice) => choice.const);
    switch (property.type) {
        case 'array':
            return selectedValues;
        case 'boolean':
            return selectedValues[0] === 'true';
        case 'string':
            return selectedValues[0] ?? text;
        case 'integer':
            return Number.isInteger(Number(text)) ? Number(text) : undefined;
        case 'number':
            return Number.isFinite(Number(text)) ? Number(text) : undefined;
    }
}

/** Undefined for a request that is not a form of known field types. */
export function parseElicitationForm(params: unknown): ElicitationForm | undefined {
    const request = requestSchema.safeParse(params).data;
    if (!request) {
        return undefined;
    }
    const { message, requestedSchema } = request;
    const properties = Object.entries(requestedSchema.properties);
    return {
        message,
        fields: properties.map(([name, property]) => ({
            header: property.title ?? name,
            prompt: property.description ?? message,
            choices: listChoices(property).map(({ title }) => ({ label: title })),
            isMultiSelect: property.type === 'array',
            isOptional: !requestedSchema.required?.includes(name),
        })),
        createContent: (values) => {
            const content: ElicitationContent = {};
            for (const [index, [name, property]] of properties.entries()) {
                const value = values[index];
                if (value && (value.text !== '' || value.choiceIndexes.length > 0)) {
                    const convertedValue = convertValue(property, value);
                    if (convertedValue === undefined) {
                        return undefined;
                    }
                    content[name] = convertedValue;
                }
            }
            return content;
        },
    };
}
