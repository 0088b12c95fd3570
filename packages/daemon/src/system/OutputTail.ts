import { stripVTControlCharacters } from 'node:util';

const MAX_OUTPUT_LENGTH = 16_000;
const MAX_LINE_COUNT = 200;

/** A progress bar redraws its line after a carriage return, so only the last version is kept. */
function applyCarriageReturns(line: string): string {
    return (
        line
            .split('\r')
            .findLast((version) => version !== '')
            ?.trimEnd() ?? ''
    );
}

/** The end of a process's output, in bounded memory. */
export class OutputTail {
    private rawText = '';

    appendText(text: string): void {
        this.rawText = (this.rawText + text).slice(-MAX_OUTPUT_LENGTH);
    }

    getPlainText(): string {
        const lines = stripVTControlCharacters(this.rawText).trimEnd().split('\n');
        return lines.slice(-MAX_LINE_COUNT).map(applyCarriageReturns).join('\n').replace(/^\n+/, '');
    }
}
