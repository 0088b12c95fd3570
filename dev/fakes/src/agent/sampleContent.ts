export const SAMPLE_MARKDOWN = `## How the total works

The cart in \`src/cart.js\` adds **whole cents**, so it *never* meets a [rounding error](https://example.com/floats).

\`\`\`js
export function getTotal(items) {
    return items.reduce((sum, item) => sum + item.cents, 0); // No floats
}
\`\`\`

1. Prices are integers.
   - Tax comes later.
2. An empty cart costs nothing.

| Cart | Total |
| --- | --- |
| Empty | 0 |
| Two apples | 120 |

> Discounts are not supported yet.`;

/** Two questions with the same header, of which the second takes several answers. */
export const SAMPLE_FORM = {
    mode: 'form',
    message: 'Set up the project',
    requestedSchema: {
        properties: {
            manager: { type: 'string', title: 'Setup', description: 'Which package manager?', enum: ['npm', 'yarn'] },
            checks: {
                type: 'array',
                title: 'Setup',
                description: 'Which checks should run?',
                items: { type: 'string', enum: ['Lint', 'Types', 'Tests'] },
            },
        },
        required: ['manager', 'checks'],
    },
};

export function createSamplePlan(stepCount: number): string {
    const steps = Array.from({ length: stepCount }, (_, index) => `${index + 1}. Migrate price table ${index + 1}`);
    return ['# Add discounts', '', ...steps].join('\n');
}
