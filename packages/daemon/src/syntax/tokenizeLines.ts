import type { SyntaxKind, SyntaxSpan } from '@sidedesk/protocol';
import { refractor } from 'refractor/all';

/** The grammars take time quadratic in the length of a word. */
const MAX_LINE_LENGTH = 1000;

const TOKEN_TYPES_BY_KIND: Record<SyntaxKind, string[]> = {
    keyword: ['keyword', 'tag', 'selector', 'atrule', 'important', 'property', 'key', 'title'],
    string: ['string', 'char', 'regex', 'attr-value', 'url', 'inserted', 'template-punctuation', 'code-snippet'],
    comment: ['comment', 'doc-comment', 'prolog', 'doctype', 'shebang'],
    number: ['number', 'boolean', 'constant', 'symbol', 'null'],
    function: ['function', 'function-variable', 'class-name', 'builtin', 'attr-name'],
};
const KINDS_BY_TOKEN_TYPE = new Map(
    Object.entries(TOKEN_TYPES_BY_KIND).flatMap(([kind, types]) => types.map((type) => [type, kind as SyntaxKind])),
);

type HighlightNode = ReturnType<typeof refractor.highlight>['children'][number];

/** The spans of each line of `text`, split at LF. Empty for an unknown `language`. */
export function tokenizeLines(text: string, language: string): SyntaxSpan[][] {
    if (!refractor.registered(language)) {
        return [];
    }
    let lineSpans: SyntaxSpan[] = [];
    const spansByLine = [lineSpans];
    let column = 0;

    function visitNode(node: HighlightNode, inheritedKind?: SyntaxKind): void {
        if (node.type === 'element') {
            const [, tokenType = ''] = node.properties.className as string[];
            node.children.forEach((child) => visitNode(child, KINDS_BY_TOKEN_TYPE.get(tokenType) ?? inheritedKind));
        } else if (node.type === 'text') {
            node.value.split('\n').forEach((part, partIndex) => {
                if (partIndex > 0) {
                    lineSpans = [];
                    spansByLine.push(lineSpans);
                    column = 0;
                }
                if (inheritedKind && part !== '') {
                    lineSpans.push([column, column + part.length, inheritedKind]);
                }
                column += part.length;
            });
        }
    }

    const lines = text.split(/\r?\n/).map((line) => (line.length > MAX_LINE_LENGTH ? '' : line));
    refractor.highlight(lines.join('\n'), language).children.forEach((node) => visitNode(node));
    return spansByLine;
}
