import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Arguments with which Node.js starts the fake agent from any directory. */
export const FAKE_AGENT_ARGUMENTS: string[] = [
    '--import',
    pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
    fileURLToPath(new URL('main.ts', import.meta.url)),
];
