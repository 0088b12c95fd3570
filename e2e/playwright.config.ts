import { defineConfig } from '@playwright/test';
import { findChromium } from '@sidedesk/harness/findChromium';

const PHONE = { width: 393, height: 852 };

function defineScreenshotProject(sizeName, viewport) {
    return { name: `screenshots-${sizeName}`, testMatch: '*.screenshots.ts', use: { viewport, deviceScaleFactor: 2 } };
}

export default defineConfig({
    globalSetup: './support/servePreview.ts',
    outputDir: '../test-results',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        hasTouch: true,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] },
    },
    projects: [
        { name: 'e2e', testMatch: '*.spec.ts', use: { viewport: PHONE, contextOptions: { reducedMotion: 'reduce' } } },
        defineScreenshotProject('phone', PHONE),
        defineScreenshotProject('small-phone', { width: 360, height: 640 }),
        defineScreenshotProject('tablet', { width: 1180, height: 820 }),
    ],
});
