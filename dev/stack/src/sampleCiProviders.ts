import type { ControlClient } from '@sidedesk/daemon/control/ControlClient';

export async function startSampleCiProviders(_control: ControlClient): Promise<{ stop: () => unknown }> {
    return { stop: () => undefined };
}
