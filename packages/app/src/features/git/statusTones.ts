import type { FileChange } from '@sidedesk/protocol';
import type { Tone } from '@/theme/appTheme';

export const TONES_BY_STATUS: Record<FileChange['status'], Tone> = {
    untracked: 'success',
    added: 'success',
    modified: 'information',
    deleted: 'error',
    renamed: 'neutral',
    typeChanged: 'neutral',
    conflicted: 'accent',
};
