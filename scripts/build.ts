/** Bundles each Node.js program into its package's dist/ directory. */
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { build } from 'esbuild';
import { buildWebViewPages } from './buildWebViewPages';

/** Packages that load native add-ons or other files from their own directory. */
const EXTERNAL_PACKAGES = ['@homebridge/ciao', '@parcel/watcher', 'better-sqlite3', 'node-pty', 'pino'];

async function buildProgram(packageName: string, entryPoints: string[]): Promise<void> {
    await build({
        absWorkingDir: join(REPOSITORY_DIRECTORY, 'packages', packageName),
        entryPoints,
        entryNames: '[name]',
        // Old chunks are kept, because a running program may still load them.
        outdir: 'dist',
        bundle: true,
        splitting: true,
        sourcemap: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        external: EXTERNAL_PACKAGES,
        // Bundled CommonJS modules call `require` for Node's built-in modules.
        banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
        logLevel: 'warning',
    });
}

await buildProgram('daemon', ['src/main.ts', 'src/syntax/highlightWorker.ts']);
await buildProgram('server', ['src/main.ts']);
await buildWebViewPages();
