/* eslint-disable no-control-regex -- This module parses escape sequences. */
import type { LogSpan } from '@sidedesk/protocol';
import Anser from 'anser';
import type { CiProvider } from '../ciProvider';

/** A longer line is continued on the next, because iOS draws nothing for a very tall text view. */
const MAX_LINE_LENGTH = 2000;
const TEXT_PIECE_PATTERN = new RegExp(`\\n|[^\\n]{1,${MAX_LINE_LENGTH}}`, 'gu');

const SGR_PATTERN = /\x1b\[[\d;]*m/g;
/** Operating system commands such as hyperlinks, character set selections, and control sequences other than SGR. */
const NON_SGR_PATTERN = /\x1b\][^\x07\x1b]*(?:\x07|\x1b\\)|\x1b[()][\w]|\x1b\[(?![\d;]*m)[0-?]*[ -/]*[@-~]/g;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n])\p{Cc}/gu;
const COLOR_NAMES = ['black', 'red', 'green', 'yellow', 'blue', 'magenta', 'cyan', 'white'];
const BASIC_COLOR_CLASSES = ['ansi-', 'ansi-bright-'].flatMap((prefix) => COLOR_NAMES.map((name) => prefix + name));

function extractStyles(text: string): string {
    return text.match(SGR_PATTERN)?.join('') ?? '';
}

/** Keeps the final state of a line that a progress bar redrew with carriage returns. */
function removeOverwrittenText(line: string): string {
    const drafts = line.split('\r');
    const lastIndex = Math.max(
        0,
        drafts.findLastIndex((draft) => draft.replace(SGR_PATTERN, '') !== ''),
    );
    return extractStyles(drafts.slice(0, lastIndex).join('')) + drafts.slice(lastIndex).join('');
}

function toColor(className: string | null, trueColor: string): LogSpan['foreground'] {
    if (!className) {
        return undefined;
    }
    if (className === 'ansi-truecolor') {
        return `#${Buffer.from(trueColor.split(',').map(Number)).toString('hex')}`;
    }
    const paletteIndex = /^ansi-palette-(\d+)$/.exec(className)?.[1];
    return paletteIndex ? Number(paletteIndex) : BASIC_COLOR_CLASSES.indexOf(className);
}

function splitIntoLines(entries: Anser.AnserJsonEntry[]): LogSpan[][] {
    const lines: LogSpan[][] = [];
    let spans: LogSpan[] = [];
    let lineLength = 0;
    for (const entry of entries) {
        const style = {
            foreground: toColor(entry.fg, entry.fg_truecolor),
            background: toColor(entry.bg, entry.bg_truecolor),
            isBold: entry.decorations.includes('bold') || undefined,
        };
        for (const text of entry.content.replace(CONTROL_CHARACTER_PATTERN, '').match(TEXT_PIECE_PATTERN) ?? []) {
            if (text === '\n' || (lineLength > 0 && lineLength + text.length > MAX_LINE_LENGTH)) {
                lines.push(spans);
                spans = [];
                lineLength = 0;
            }
            if (text !== '\n') {
                spans.push({ text, ...style });
                lineLength += text.length;
            }
        }
    }
    return lines;
}

/** Converts a part of a log to styled lines. `precedingText` supplies the colours that are active at its start. */
export function parseLogLines(
    text: string,
    precedingText: string,
    provider: Pick<CiProvider, 'normalizeLogLine'>,
): LogSpan[][] {
    const rawLines = text === '' ? [] : text.replace(/\n$/, '').split('\n');
    const ansiText = rawLines
        .flatMap((line) => provider.normalizeLogLine(line) ?? [])
        .map((line) => `${removeOverwrittenText(line.replace(NON_SGR_PATTERN, ''))}\n`)
        .join('');
    return splitIntoLines(Anser.ansiToJson(extractStyles(precedingText) + ansiText, { use_classes: true }));
}
