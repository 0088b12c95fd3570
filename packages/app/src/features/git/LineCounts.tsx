import type { ChangedLineCounts } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { gitStrings } from '@/strings/git';

export function LineCounts({ counts }: { counts: ChangedLineCounts }): ReactNode {
    return (
        <AppText variant="code" aria-label={gitStrings.formatLineCounts(counts)} maxFontSizeMultiplier={1.5}>
            <AppText variant="code" color={counts.added > 0 ? 'success' : 'tertiaryText'}>
                +{counts.added}
            </AppText>{' '}
            <AppText variant="code" color={counts.removed > 0 ? 'error' : 'tertiaryText'}>
                −{counts.removed}
            </AppText>
        </AppText>
    );
}
