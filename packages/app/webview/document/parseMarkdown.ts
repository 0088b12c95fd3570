import { Marked, type TokenizerExtension } from 'marked';

const FRONT_MATTER_PATTERN = /^---\n([^]*?)\n---(?=\n|$)/;
const SPACED_IMAGE_PATTERN = /^!\[([^\]\n]*)\]\(([^\s<"()]+ [^\n"()]*\.\w+)\)/;

/** Accepts `![alt](Screen Shot.png)`, which people often write although CommonMark requires the space to be escaped. */
const spacedImageExtension: TokenizerExtension = {
    name: 'spacedImage',
    level: 'inline',
    tokenizer(source) {
        const [raw, text = '', href] = SPACED_IMAGE_PATTERN.exec(source) ?? [];
        return raw ? { type: 'image', raw, href, text, tokens: this.lexer.inlineTokens(text) } : undefined;
    },
};

const parser = new Marked({ extensions: [spacedImageExtension] });

/** Returns unsanitized HTML. Front matter becomes a code block. */
export function parseMarkdown(text: string): string {
    return parser.parse(text.replace(FRONT_MATTER_PATTERN, '```yaml\n$1\n```'), { async: false });
}
