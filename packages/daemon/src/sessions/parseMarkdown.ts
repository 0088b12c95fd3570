import type { ChatMessage, InlineRun, MarkdownBlock } from '@sidedesk/protocol';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

/** Inline parsing takes quadratic time on some input, so a longer paragraph is shown as plain text. */
const MAX_INLINE_TEXT_LENGTH = 4000;
/** Each block or table row is a native view, so a longer text is shown as plain text. */
const MAX_LINE_COUNT = 2000;

type BlockPosition = Pick<MarkdownBlock, 'listDepth' | 'isQuoted'>;
type InlineStyle = Omit<InlineRun, 'text'>;

function convertInlineTokens(tokens: Token[], style: InlineStyle): InlineRun[] {
    return (tokens as MarkedToken[]).flatMap((token): InlineRun[] => {
        switch (token.type) {
            case 'strong':
                return convertInlineTokens(token.tokens, { ...style, isBold: true });
            case 'em':
                return convertInlineTokens(token.tokens, { ...style, isItalic: true });
            case 'del':
                return convertInlineTokens(token.tokens, { ...style, isDeleted: true });
            case 'link':
                return convertInlineTokens(token.tokens, { ...style, href: token.href });
            case 'image':
                // Loading it would let agent output make the phone contact any server.
                return [{ ...style, text: token.text || token.href, href: token.href }];
            case 'codespan':
                return [{ ...style, text: token.text, isCode: true }];
            case 'br':
                return [{ text: '\n' }];
            default:
                return [{ ...style, text: 'text' in token ? token.text : token.raw }];
        }
    });
}

function parseRuns(lexer: Lexer, text: string): InlineRun[] {
    return text.length > MAX_INLINE_TEXT_LENGTH ? [{ text }] : convertInlineTokens(lexer.inlineTokens(text), {});
}

function getListMarker(list: Tokens.List, item: Tokens.ListItem, itemIndex: number): string {
    if (item.task) {
        return item.checked ? '✓' : '○';
    }
    return list.ordered ? `${Number(list.start) + itemIndex}.` : '•';
}

function convertList(lexer: Lexer, list: Tokens.List, position: BlockPosition): MarkdownBlock[] {
    const itemPosition = { ...position, listDepth: (position.listDepth ?? 0) + 1 };
    return list.items.flatMap((item, itemIndex) => {
        const emptyBlock: MarkdownBlock = { ...itemPosition, type: 'paragraph', runs: [] };
        const [firstBlock = emptyBlock, ...otherBlocks] = convertBlockTokens(lexer, item.tokens, itemPosition);
        return [{ ...firstBlock, listMarker: getListMarker(list, item, itemIndex) }, ...otherBlocks];
    });
}

function convertBlockTokens(lexer: Lexer, tokens: Token[], position: BlockPosition): MarkdownBlock[] {
    return (tokens as MarkedToken[]).flatMap((token): MarkdownBlock[] => {
        switch (token.type) {
            case 'paragraph':
            case 'text':
                return [{ ...position, type: 'paragraph', runs: parseRuns(lexer, token.text) }];
            case 'heading':
                return [{ ...position, type: 'heading', level: token.depth, runs: parseRuns(lexer, token.text) }];
            case 'code':
                return [{ ...position, type: 'code', language: token.lang?.split(' ')[0] ?? '', text: token.text }];
            case 'html':
                return [{ ...position, type: 'paragraph', runs: [{ text: token.text.trim() }] }];
            case 'table': {
                const rows = [token.header, ...token.rows].map((cells) =>
                    cells.map(({ text }) => parseRuns(lexer, text)),
                );
                return [{ ...position, type: 'table', rows }];
            }
            case 'hr':
                return [{ ...position, type: 'rule' }];
            case 'blockquote':
                return convertBlockTokens(lexer, token.tokens, { ...position, isQuoted: true });
            case 'list':
                return convertList(lexer, token, position);
            default:
                return [];
        }
    });
}

export function parseMarkdown(text: string): MarkdownBlock[] {
    const plainBlocks: MarkdownBlock[] = [{ type: 'paragraph', runs: [{ text }] }];
    if (text.split('\n').length > MAX_LINE_COUNT) {
        return plainBlocks;
    }
    const lexer = new Lexer();
    try {
        return convertBlockTokens(lexer, lexer.blockTokens(text.replaceAll('\r\n', '\n')), {});
    } catch {
        // Nesting deep enough to overflow the stack.
        return plainBlocks;
    }
}

export function addMarkdownBlocks(message: ChatMessage): ChatMessage {
    return message.content.role === 'agent' ? { ...message, blocks: parseMarkdown(message.content.text) } : message;
}
