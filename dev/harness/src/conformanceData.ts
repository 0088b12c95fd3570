import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const dataDirectory = process.env.CONFORMANCE_DATA_DIRECTORY;

export const HAS_CONFORMANCE_DATA: boolean = Boolean(dataDirectory);

if (!HAS_CONFORMANCE_DATA) {
    process.stderr.write('CONFORMANCE_DATA_DIRECTORY is not set, so the conformance tests are skipped.\n');
}

export function readConformanceFile(relativePath: string): string {
    return readFileSync(resolve(dataDirectory ?? '', relativePath), 'utf8');
}
