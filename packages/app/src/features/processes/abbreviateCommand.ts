import { getBaseName } from '@/formatting/getBaseName';

const WORD_PATTERN = /"[^"]*"|\S+/g;
const ABSOLUTE_PATH_PATTERN = /^"?(\/|[a-z]:\\)/i;

/** Reduces absolute paths to their last segment, so that one line tells two `node` processes apart. */
export function abbreviateCommand(command: string): string {
    return command.replace(WORD_PATTERN, (word) =>
        ABSOLUTE_PATH_PATTERN.test(word) ? getBaseName(word.replaceAll('"', '')) : word,
    );
}
