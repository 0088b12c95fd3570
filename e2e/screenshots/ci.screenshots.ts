import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { startSampleCiProvider } from '@sidedesk/stack/sampleCiProviders';
import { expect, test } from '../support/fixtures';

/** On a tablet, the list stays visible and has buttons of the same names. The detail pane follows it in the DOM. */
async function tapDetailButton(phone, name) {
    await phone.getButton(name).last().click();
}

test('ci', async ({ phone, daemon, link, saveScreenshot }) => {
    await phone.pairWithDaemon(daemon, [link.address]);
    await phone.openTab('More');
    await phone.tapButton(/^CI\/CD/);
    await saveScreenshot('ci-empty');

    const github = stopAfterTest(await startSampleCiProvider(daemon.control, 'github'));
    const jenkins = stopAfterTest(await startSampleCiProvider(daemon.control, 'jenkins'));
    jenkins.project.pipelines[1].jobs.at(-1).inputParameters = [
        {
            name: 'REGION',
            type: 'ChoiceParameterDefinition',
            choices: ['eu-west', 'us-east'],
            defaultParameterValue: { value: 'eu-west' },
        },
    ];
    await phone.tapButton('Check again');
    await expect(phone.getText('Email the receipt')).toBeVisible();
    await saveScreenshot('ci-pipelines');

    await phone.tapButton(/^acme\/corner-shop/);
    await saveScreenshot('ci-project');
    await tapDetailButton(phone, /Round totals/);
    await saveScreenshot('ci-pipeline-waiting');
    await phone.tapButton('Approve deploy');
    await saveScreenshot('ci-approve');
    await phone.tapButton('Approve');
    await saveScreenshot('ci-approved');
    await tapDetailButton(phone, 'Back');

    await tapDetailButton(phone, /Add discount codes/);
    await saveScreenshot('ci-pipeline-failed');
    await phone.tapButton(/^Unit tests/);
    await expect(phone.getText('1 failed')).toBeInViewport();
    await saveScreenshot('ci-log');
    await tapDetailButton(phone, 'Back');
    github.interceptRequests(/^POST/, () => ({ status: 403 }));
    await phone.tapButton('Rerun');
    await phone.tapButton('Rerun now');
    await saveScreenshot('ci-rerun-refused');
    await phone.tapButton('Cancel');
    await tapDetailButton(phone, 'Back');

    await tapDetailButton(phone, /Email the receipt/);
    await phone.tapButton(/^Unit tests/);
    await saveScreenshot('ci-log-steps');
    await tapDetailButton(phone, 'Back');
    await tapDetailButton(phone, 'Back');
    await tapDetailButton(phone, 'Back');

    await phone.tapButton(/^Email the receipt/);
    await phone.tapButton(/^Unit tests/);
    await saveScreenshot('ci-log-following');
    await tapDetailButton(phone, 'Back');
    await tapDetailButton(phone, 'Back');
    await phone.tapButton(/^Round totals/);
    await phone.tapButton('Approve deploy');
    await saveScreenshot('ci-approve-parameters');
    await phone.tapButton('Close');
    await tapDetailButton(phone, 'Back');

    github.interceptRequests(/^GET/, () => ({ status: 401 }));
    await phone.tapButton('Refresh');
    await phone.getText('acme/corner-shop').scrollIntoViewIfNeeded();
    await saveScreenshot('ci-provider-error');

    link.stop();
    await phone.tapButton(/^Release: Add discount codes/);
    await saveScreenshot('ci-offline');
});
