import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { build } from 'esbuild';

const SOURCE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'packages/app/webview');
const OUTPUT_PATH = join(SOURCE_DIRECTORY, 'generated/pages.json');

/** Character maps for CJK text, decoders for scanned pages, and the standard fonts that phones lack. */
function readPdfDataFiles(): Record<string, string> {
    const packageDirectory = dirname(createRequire(OUTPUT_PATH).resolve('pdfjs-dist/package.json'));
    const paths = [
        ...readdirSync(join(packageDirectory, 'cmaps')).map((fileName) => `cmaps/${fileName}`),
        'wasm/jbig2.wasm',
        'wasm/openjpeg.wasm',
        'standard_fonts/FoxitDingbats.pfb',
        'standard_fonts/FoxitSymbol.pfb',
    ];
    return Object.fromEntries(
        paths.map((path) => [basename(path), readFileSync(join(packageDirectory, path), 'base64')]),
    );
}

/** The policy lets only `script` run, and lets nothing load from the network. */
function formatPage(script: string, styleSheet: string): string {
    const contentSecurityPolicy = [
        "default-src 'none'",
        `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
        "style-src 'unsafe-inline'",
        'img-src data:',
        'font-src data:',
        "base-uri 'none'",
        "form-action 'none'",
    ].join('; ');
    return `<!doctype html><html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=10">
<style>${styleSheet}</style>
</head><body><script>${script}</script></body></html>`;
}

async function buildPage(pageName: string, define: Record<string, string> = {}): Promise<string> {
    const { outputFiles } = await build({
        absWorkingDir: SOURCE_DIRECTORY,
        entryPoints: [`${pageName}/main.ts`],
        outdir: dirname(OUTPUT_PATH),
        write: false,
        bundle: true,
        minify: true,
        format: 'iife',
        target: ['safari16.4', 'chrome110'],
        // The SVG files in the style sheet of PDF.js are the icons of its editors, which are disabled.
        loader: { '.ttf': 'dataurl', '.gif': 'dataurl', '.svg': 'empty' },
        define,
        // PDF.js reads `import.meta` only under Node.js.
        logOverride: { 'empty-import-meta': 'silent' },
        logLevel: 'warning',
    });
    const getOutput = (extension: string): string =>
        outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
    return formatPage(getOutput('.js'), getOutput('.css'));
}

/** Bundles each page in packages/app/webview into one self-contained HTML string. */
export async function buildWebViewPages(): Promise<void> {
    const [document, pdf] = await Promise.all([
        buildPage('document'),
        buildPage('pdf', { PDF_DATA_FILES: JSON.stringify(readPdfDataFiles()) }),
    ]);
    const json = JSON.stringify({ document, pdf });
    // Rewriting an unchanged file would make a running Metro reload the app.
    if (!existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== json) {
        mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
        writeFileSync(OUTPUT_PATH, json);
    }
}
