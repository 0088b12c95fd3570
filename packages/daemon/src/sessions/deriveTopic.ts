const MAX_DERIVED_TOPIC_LENGTH = 60;

/** The first line of `prompt`, shortened at a word boundary. */
export function deriveTopic(prompt: string): string {
    const [firstLine = ''] = prompt.trim().split('\n');
    const characters = [...firstLine.replace(/\s+/g, ' ').trim()];
    if (characters.length <= MAX_DERIVED_TOPIC_LENGTH) {
        return characters.join('');
    }
    return `${characters
        .slice(0, MAX_DERIVED_TOPIC_LENGTH)
        .join('')
        .replace(/ \S{0,15}$/, '')}…`;
}
