import type { AgentSession } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { sessionStrings } from '@/strings/sessions';
import type { Tone } from '@/theme/appTheme';

const TONES: Record<AgentSession['state'], Tone> = {
    running: 'success',
    waiting: 'accent',
    idle: 'neutral',
    finished: 'information',
    failed: 'error',
};

export function SessionStateBadge({ state }: { state: AgentSession['state'] }): ReactNode {
    return <Badge tone={TONES[state]} label={sessionStrings.states[state]} />;
}
