import { rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { advanceRemote, createConflict, createTestRepository, TestRepository } from '@sidedesk/harness/testRepository';
import { addSampleChanges } from '@sidedesk/stack/sampleChanges';
import { expect, test } from '../support/fixtures';

const LONG_PATH = 'src/checkout/payment-providers/components/InternationalBankTransferInstructions.tsx';

/** Returns a function that saves a screenshot once `expectedText` is visible. */
function createCapture(phone, saveScreenshot) {
    return async (name, expectedText) => {
        await expect(phone.getText(expectedText).first()).toBeVisible();
        await saveScreenshot(`git-${name}`);
    };
}

test('git review, commit and push', async ({ phone, daemon, saveScreenshot }) => {
    const captureScreen = createCapture(phone, saveScreenshot);
    const repository = new TestRepository(daemon.home.projectDirectory);
    addSampleChanges(repository.path);
    repository.writeFiles({ 'logo.png': '\0', [LONG_PATH]: 'export {};\n' });
    const hookPath = repository.writeScript('.git/hooks/pre-commit', 'echo "server.js:8 Unexpected comma"; exit 1');
    await phone.pairWithDaemon(daemon);
    await phone.openTab('Git');
    await phone.tapButton(/^corner-shop/);
    await phone.tapButton('Stage README.md');
    await captureScreen('changes', 'Unstage all');

    await phone.tapButton(/^logo\.png/);
    await captureScreen('diff-binary', 'Binary file');
    await phone.tapButton('Stage file');
    await captureScreen('diff-all-staged', 'No unstaged changes');
    await phone.tapButton('See all changes');
    await phone.tapButton(/^server\.js/);
    await phone.page.getByRole('checkbox', { name: /^Removed line 6/ }).click();
    await phone.page.getByRole('checkbox', { name: /^Added line 6/ }).click();
    await captureScreen('diff', 'Stage 2 lines');
    await phone.tapButton('Stage 2 lines');
    await phone.tapButton('Back');

    await phone.tapButton('Commit');
    await phone.getField('Commit message').fill('Raise the price of coffee\n\nThe roaster charges more from March.');
    await captureScreen('commit', 'Commit 3 files to main');
    await phone.tapButton('Commit 3 files to main');
    await captureScreen('commit-failed', 'Commit failed');
    rmSync(hookPath);
    await phone.tapButton('Commit 3 files to main');
    await captureScreen('committed', 'Committed');
    await phone.tapButton(/^server\.js/);
    await captureScreen('diff-of-commit', /^Hunk at line/);
    await phone.tapButton('Back');
    await phone.tapButton('Done');

    await phone.tapButton('Push');
    await captureScreen('push', 'Push to origin/main');
    advanceRemote(new TestRepository(`${repository.path}.git`));
    await phone.tapButton('Push to origin/main');
    await captureScreen('push-rejected', 'Push rejected');
    await phone.tapButton('Back');

    repository.runGit('switch', '--create', 'feature/seasonal-prices');
    repository.runGit('branch', '--set-upstream-to=origin/main');
    await phone.tapButton('Push');
    await captureScreen('publish', /^Publish as/);
    await phone.tapButton('origin/main');
    await phone.tapButton('Push to origin/main');
    await captureScreen('push-confirm', 'Push anyway');
    await phone.tapButton('Cancel');
    await phone.tapButton('origin/feature/seasonal-prices');
    await phone.tapButton(/^Publish as/);
    await captureScreen('pushed', 'Pushed');
});

test('git repository states', async ({ phone, daemon, link, saveScreenshot }) => {
    const captureScreen = createCapture(phone, saveScreenshot);
    const parentDirectory = dirname(daemon.home.projectDirectory);
    addSampleChanges(daemon.home.projectDirectory);
    createConflict(createTestRepository(`${parentDirectory}/billing-service`), 'plans.txt');
    createTestRepository(`${parentDirectory}/damaged`).writeFiles({ '.git/index': 'damaged' });
    createTestRepository(`${parentDirectory}/new-idea`);
    await daemon.control.sendRequest('share.add', { path: parentDirectory });
    await phone.pairWithDaemon(daemon, [link.address]);
    await phone.openTab('Git');
    await captureScreen('repositories', 'new-idea');

    await phone.tapButton(/^new-idea/);
    await captureScreen('no-changes', 'No changes');
    await phone.tapButton('Back');
    await phone.tapButton(/^damaged/);
    await captureScreen('error', 'Git reported an error');
    await phone.tapButton('Back');
    await phone.tapButton(/^billing-service/);
    await captureScreen('conflict', 'Conflict');
    await phone.tapButton(/^plans\.txt/);
    await phone.tapButton('Mark resolved');
    await captureScreen('diff-conflict', /still has conflict markers/);
    await phone.tapButton('Back');
    await daemon.control.sendRequest('share.remove', { path: parentDirectory });
    await captureScreen('not-shared', 'Not shared');
    await phone.tapButton('Back');

    await expect(phone.getText('new-idea')).toBeHidden();
    await phone.tapButton(/^corner-shop/);
    await expect(phone.getButton('Stage all')).toBeVisible();
    link.stop();
    await captureScreen('offline', 'Unreachable');
});
