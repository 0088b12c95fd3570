/** Renders the app's icons from assets/mark.svg. Run it after changing the mark, and commit the result. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '@sidedesk/harness/findChromium';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { appTheme } from '../packages/app/src/theme/appTheme';

const ASSET_DIRECTORY = join(REPOSITORY_DIRECTORY, 'packages/app/assets');
const { accent, background, cardHeader } = appTheme.colors;

interface IconSpecification {
    size: number;
    /** The mark's share of the width. */
    markPercent: number;
    color: string;
    background?: string;
}

const ICONS: Record<string, IconSpecification> = {
    icon: {
        size: 1024,
        markPercent: 66,
        color: accent,
        background: `linear-gradient(135deg, ${cardHeader}, ${background})`,
    },
    // watchOS masks the icon to a circle, which needs a background that differs from the black screen.
    'watch-icon': { size: 1024, markPercent: 58, color: accent, background: cardHeader },
    // Android shows only a circle of 61% of an adaptive icon. It also serves as the monochrome icon.
    'adaptive-icon': { size: 1024, markPercent: 48, color: accent },
    'notification-icon': { size: 96, markPercent: 100, color: 'white' },
    'splash-icon': { size: 1024, markPercent: 100, color: accent },
};

const markSvg = readFileSync(join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, icon] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(`
        <style>
            body { height: 100vh; margin: 0; display: grid; place-items: center; background: ${icon.background ?? 'none'} }
            svg { width: ${icon.markPercent}vw; color: ${icon.color} }
        </style>
        ${markSvg}`);
    await page.screenshot({ path: join(ASSET_DIRECTORY, `${name}.png`), omitBackground: !icon.background });
}
await browser.close();
