import type { ControlClient } from '@sidedesk/daemon/control/ControlClient';
import { createFakeCiProvider, type FakeCiProvider } from '@sidedesk/fakes/ci/createFakeCiProvider';
import { addSamplePipelines, advanceRunningJobs } from '@sidedesk/fakes/ci/samplePipelines';
import { CI_PROVIDER_KINDS, type CiProviderKind } from '@sidedesk/protocol';

const OUTPUT_INTERVAL_MS = 1000;

/** The connection's name is constant, so it replaces that of an earlier start, whose port is gone. */
export async function startSampleCiProvider(control: ControlClient, kind: CiProviderKind): Promise<FakeCiProvider> {
    const provider = await createFakeCiProvider(kind);
    addSamplePipelines(provider.project);
    await control.sendRequest('ci.add', provider.connectionOptions);
    return provider;
}

export async function startSampleCiProviders(control: ControlClient): Promise<{ stop: () => unknown }> {
    const providers = await Promise.all(CI_PROVIDER_KINDS.map((kind) => startSampleCiProvider(control, kind)));
    const timer = setInterval(
        () => providers.forEach(({ project }) => advanceRunningJobs(project)),
        OUTPUT_INTERVAL_MS,
    );
    return {
        stop: () => {
            clearInterval(timer);
            providers.forEach((provider) => provider.stop());
        },
    };
}
