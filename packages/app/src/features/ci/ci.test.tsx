import { ProtocolError } from '@sidedesk/protocol';
import { pressButton, renderPairedApp } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const PIPELINE = {
    id: '7',
    name: 'Round totals',
    number: '7',
    status: 'failed',
    rawStatus: 'failed',
    branch: 'main',
    commit: 'a'.repeat(40),
    createdAt: 0,
    webUrl: 'https://ci.acme.test/7',
};
const JOB = {
    id: '8',
    name: 'Test',
    status: 'failed',
    rawStatus: 'failed',
    environment: null,
    durationMs: null,
    hasLog: true,
    steps: [],
    rerun: null,
};
const GATE = { id: '9', label: 'Deploy', environment: 'production', parameters: [], unavailableReason: null };
const CONNECTIONS = [
    { name: 'git.acme.test', provider: 'gitlab', projects: ['acme/payments'] },
    { name: 'ci.acme.test', provider: 'jenkins', projects: ['shop'] },
];

async function openPipelines(script) {
    const app = await renderPairedApp({
        'ci.connections': { connections: CONNECTIONS },
        'ci.pipelines': ({ project }) =>
            project === 'shop'
                ? { pipelines: [PIPELINE], hasNextPage: false }
                : Promise.reject(new ProtocolError('ci_unauthorized', '')),
        ...script,
    });
    fireEvent.press(screen.getByRole('tab', { name: /More/ }));
    await pressButton(/CI\/CD/);
    return app;
}

async function openPipeline(detail, script) {
    const app = await openPipelines({
        'ci.pipeline': { pipeline: PIPELINE, jobs: [], gates: [], ...detail },
        ...script,
    });
    await pressButton(/Round totals/);
    await screen.findByText('Jobs');
    return app;
}

function listPolledMethods({ queryClient }) {
    const queries = queryClient.getQueryCache().findAll({ type: 'active' });
    return queries.map(({ queryKey }) => queryKey[1]).filter((name) => name?.startsWith('ci.pipeline'));
}

it("shows one provider's error beside another's pipelines", async () => {
    await openPipelines();

    expect(await screen.findByText(/The token was rejected/)).toBeVisible();
    expect(await screen.findByText('Round totals')).toBeVisible();
});

it('polls only for the screen that is on top', async () => {
    const { runtime } = await openPipeline();

    expect(listPolledMethods(runtime)).toEqual(['ci.pipeline']);
});

it('stops polling in the background', async () => {
    const { runtime, services } = await openPipeline();

    act(() => services.lifecycle.setForeground(false));

    expect(listPolledMethods(runtime)).toEqual([]);
});

it('quotes a status that it does not know', async () => {
    await openPipeline({ pipeline: { ...PIPELINE, status: 'unknown', rawStatus: 'hibernating' } });

    expect(screen.getByText(/Jenkins reports the status “hibernating”/)).toBeVisible();
});

it('says why a deploy cannot be approved', async () => {
    await openPipeline({ gates: [{ ...GATE, unavailableReason: 'not_approver' }] });

    expect(screen.getByRole('button', { name: 'Approve deploy' })).toBeDisabled();
    expect(screen.getByText(/Your account cannot approve this deploy/)).toBeVisible();
});

it('sends the parameter value that the user chose', async () => {
    const parameters = [{ name: 'REGION', defaultValue: 'eu', choices: ['eu', 'us'] }];
    const { daemon } = await openPipeline({ gates: [{ ...GATE, parameters }] }, { 'ci.approve': { isReleased: true } });

    await pressButton('Approve deploy');
    await pressButton('us');
    await pressButton('Approve');

    await waitFor(() =>
        expect(daemon.listReceived('ci.approve')).toMatchObject([{ parameterValues: { REGION: 'us' } }]),
    );
});

it('warns that a rerun will build the latest commit', async () => {
    await openPipeline({ jobs: [{ ...JOB, rerun: { scope: 'branch', unavailableReason: null } }] });

    await pressButton('Rerun');

    expect(await screen.findByText('Latest on the branch')).toBeVisible();
});

it('disables the approval while the computer is unreachable', async () => {
    const { daemon } = await openPipeline({ gates: [GATE] });

    daemon.stop();

    await waitFor(() => expect(screen.getByRole('button', { name: 'Approve deploy' })).toBeDisabled());
});

it('replaces the visible lines after a jump to the start', async () => {
    const page = { revision: 'a', startOffset: 0, endOffset: 9, continuation: 'none' };
    await openPipeline(
        { jobs: [JOB] },
        { 'ci.log': ({ position }) => ({ page: { ...page, lines: [[{ text: `at ${position.type}` }]] } }) },
    );
    await pressButton(/Test/);
    await screen.findByText('at end');

    await pressButton('Jump to start');

    expect(await screen.findByText('at start')).toBeOnTheScreen();
    expect(screen.queryByText('at end')).toBeNull();
});
