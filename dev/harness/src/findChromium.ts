import which from 'which';

/** The headless shell comes first because it opens a page with much less work. */
const CHROMIUM_COMMANDS = [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
    const path =
        process.env.CHROMIUM_PATH ??
        CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (!path) {
        throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to its executable.');
    }
    return path;
}
