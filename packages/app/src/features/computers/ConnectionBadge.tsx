import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { useConnectionMode, useConnectionStatus } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { describeConnection } from '@/strings/connection';
import { useComputerSelection } from './useComputerSelection';

export function ConnectionBadge(): ReactNode {
    const status = useConnectionStatus();
    const mode = useConnectionMode();
    const { isLocked } = useComputerSelection();
    if (isLocked) {
        return <Badge tone="neutral" icon="lock-closed-outline" label={computerStrings.locked} />;
    }
    return <Badge tone={status === 'connected' ? 'success' : 'neutral'} label={describeConnection(status, mode)} />;
}
