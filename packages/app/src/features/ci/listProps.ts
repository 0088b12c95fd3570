import { appTheme } from '@/theme/appTheme';

export const PIPELINE_LIST_PROPS = {
    contentContainerStyle: { padding: appTheme.spacing.lg },
    // A new pipeline or gate must push the rows down, not appear above the visible area.
    maintainVisibleContentPosition: { disabled: true },
    indicatorStyle: 'white',
} as const;
