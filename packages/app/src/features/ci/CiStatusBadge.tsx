import type { CiStatus } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { ciStrings } from '@/strings/ci';
import type { Tone } from '@/theme/appTheme';

const TONES: Record<CiStatus, Tone> = {
    queued: 'neutral',
    running: 'information',
    success: 'success',
    failed: 'error',
    awaiting_approval: 'accent',
    cancelled: 'neutral',
    skipped: 'neutral',
    unknown: 'neutral',
};

export function CiStatusBadge({ status }: { status: CiStatus }): ReactNode {
    return <Badge tone={TONES[status]} label={ciStrings.statuses[status]} />;
}
