/** A tool's title, followed by one `field: value` line for each field of its input. */
export function formatToolInput(title: string, input: unknown): string {
    const fields = typeof input === 'object' && input !== null ? Object.entries(input) : [];
    const lines = fields.map(
        ([field, value]) => `${field}: ${typeof value === 'string' ? value : JSON.stringify(value)}`,
    );
    return [title, ...lines].join('\n');
}
