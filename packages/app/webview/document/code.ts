import type { SyntaxSpan } from '@sidedesk/protocol';
import { splitCodeLine } from '@/formatting/splitCodeLine';
import { createElement, onNearViewport } from '../dom';

/** Lines enter the DOM a section at a time, as they approach the viewport. */
const SECTION_LINE_COUNT = 200;

export function renderCodeLine(line: string, spans: SyntaxSpan[] = []): (Node | string)[] {
    return splitCodeLine(line, spans, []).map(({ text, syntaxKind }) => {
        if (!syntaxKind) {
            return text;
        }
        const token = createElement('span', 'token', [text]);
        token.style.color = `var(--syntax-${syntaxKind})`;
        return token;
    });
}

/** Wrapped lines make a section taller than estimated, and WebKit does not compensate for growth above the viewport. */
function preserveScrollPosition(section: HTMLElement, updateSection: () => void): void {
    const { bottom, height } = section.getBoundingClientRect();
    updateSection();
    if (bottom < 0) {
        window.scrollBy(0, section.getBoundingClientRect().height - height);
    }
}

function createSection(lines: string[], spansByLine: SyntaxSpan[][], startIndex: number): HTMLElement {
    const section = createElement('div', 'section');
    const sectionLines = lines.slice(startIndex, startIndex + SECTION_LINE_COUNT);
    section.style.setProperty('--line-count', String(sectionLines.length));

    function appendLines(): void {
        sectionLines.forEach((line, index) => {
            const row = createElement('div', 'line', renderCodeLine(line, spansByLine[startIndex + index]));
            row.dataset.number = String(startIndex + index + 1);
            row.style.setProperty('--leading-space-count', String(line.search(/[^ ]|$/)));
            section.append(row);
        });
    }

    // The page opens at the first or the last section, whose real height is therefore needed at once.
    if (startIndex === 0 || startIndex + sectionLines.length === lines.length) {
        appendLines();
    } else {
        onNearViewport(section, () => preserveScrollPosition(section, appendLines));
    }
    return section;
}

/** The tail of a file opens at its end, and has no line numbers because they are unknown. */
export function showCode(text: string, spansByLine: SyntaxSpan[][], isTail: boolean): void {
    const lines = text.replace(/\n$/, '').split('\n');
    const listing = createElement('main', isTail ? 'code' : 'code numbered');
    listing.style.setProperty('--digit-count', String(String(lines.length).length));
    for (let startIndex = 0; startIndex < lines.length; startIndex += SECTION_LINE_COUNT) {
        listing.append(createSection(lines, spansByLine, startIndex));
    }
    const isRefresh = document.querySelector('main')?.className === listing.className;
    document.body.replaceChildren(listing);
    if (isTail) {
        listing.scrollIntoView({ block: 'end' });
    } else if (!isRefresh) {
        window.scrollTo(0, 0);
    }
}
