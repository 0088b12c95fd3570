import type { ControlClient } from '@sidedesk/daemon/control/ControlClient';

export async function addSampleDevServer(_control: ControlClient): Promise<void> {}
