import type { SyntaxKind, SyntaxSpan, TextRange } from '@sidedesk/protocol';

export interface CodeSegment {
    text: string;
    syntaxKind?: SyntaxKind;
    isChanged: boolean;
}

/** Splits a line wherever its syntax kind or its changed state changes. */
export function splitCodeLine(text: string, syntaxSpans: SyntaxSpan[], changedRanges: TextRange[]): CodeSegment[] {
    const boundaries = [...syntaxSpans, ...changedRanges].flatMap(([start, end]) => [start, end]);
    const offsets = [...new Set([0, ...boundaries])]
        .filter((offset) => offset < text.length)
        .sort((first, second) => first - second);
    return offsets.map((offset, index) => {
        const containsOffset = ([start, end]: SyntaxSpan | TextRange): boolean => start <= offset && offset < end;
        return {
            text: text.slice(offset, offsets[index + 1]),
            syntaxKind: syntaxSpans.find(containsOffset)?.[2],
            isChanged: changedRanges.some(containsOffset),
        };
    });
}
