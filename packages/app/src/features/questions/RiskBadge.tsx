import type { RiskLevel } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { questionStrings } from '@/strings/questions';
import type { Tone } from '@/theme/appTheme';

const APPEARANCES: Record<RiskLevel, { tone: Tone; icon: IconName }> = {
    low: { tone: 'success', icon: 'shield-checkmark-outline' },
    medium: { tone: 'accent', icon: 'alert-circle-outline' },
    high: { tone: 'error', icon: 'warning-outline' },
};

export function RiskBadge({ level }: { level: RiskLevel }): ReactNode {
    const label = questionStrings.riskLevels[level];
    return <Badge {...APPEARANCES[level]} label={label} accessibilityLabel={questionStrings.formatRiskLabel(label)} />;
}
