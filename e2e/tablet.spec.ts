import { connectFakeCiProvider, PASSED_JOB } from '@sidedesk/harness/testCi';
import { expect, test } from './support/fixtures';

const LANDSCAPE = { width: 1024, height: 744 };
const PORTRAIT = { width: 744, height: 1024 };

test.use({ viewport: LANDSCAPE });
test.beforeEach(({ phone, daemon }) => phone.pairWithDaemon(daemon));

function getDetailTitle({ page }) {
    return page.getByTestId('detail-pane').getByRole('heading').first();
}

test('shows a chat beside the sessions', async ({ phone }) => {
    await phone.startFirstSession('/say Hello');

    await expect(getDetailTitle(phone)).toHaveText('/say Hello');
    await expect(phone.getButton(/^\/say Hello/)).toHaveAttribute('aria-selected', 'true');
});

test('shows a repository beside the repositories', async ({ phone }) => {
    await phone.openTab('Git');

    await phone.tapButton(/^corner-shop/);

    await expect(getDetailTitle(phone)).toHaveText('corner-shop');
    await expect(phone.getButton(/^corner-shop/)).toHaveAttribute('aria-selected', 'true');
});

test('shows a run beside the pipelines', async ({ phone, daemon, page }) => {
    const { project } = await connectFakeCiProvider(daemon, 'github');
    project.addPipeline([PASSED_JOB], { commit: 'a'.repeat(40) });
    await phone.openTab('More');
    await phone.tapButton(/^CI\/CD/);

    await phone.tapButton(/aaaaaaa/);

    await expect(page.getByTestId('detail-pane').getByTestId('pipeline-summary')).toBeVisible();
    await expect(phone.getButton(/aaaaaaa/)).toHaveAttribute('aria-selected', 'true');
});

test('replaces the open file when another is chosen in the tree', async ({ phone }) => {
    await phone.openTab('Files');
    await phone.tapButton('README.md');

    await phone.tapButton('package.json');
    await expect(getDetailTitle(phone)).toHaveText('package.json');
    await phone.tapButton('Back');

    await expect(phone.getText('Choose something from the list')).toBeVisible();
});

test('closes the details when another tab is chosen', async ({ phone }) => {
    await phone.openTab('Files');
    await phone.tapButton('README.md');

    await phone.openTab('Terminal');

    await expect(phone.getButton('New terminal').first()).toBeVisible();
});

test('keeps the selection through rotation', async ({ phone, page }) => {
    await phone.openTab('Files');
    await phone.tapButton('src');
    await phone.tapButton('cart.js');

    await page.setViewportSize(PORTRAIT);
    await expect(page.getByRole('tablist')).toBeHidden();
    await expect(page.getByRole('heading', { name: 'cart.js' })).toBeVisible();
    await page.setViewportSize(LANDSCAPE);

    await expect(phone.getButton('cart.js')).toHaveAttribute('aria-selected', 'true');
});
