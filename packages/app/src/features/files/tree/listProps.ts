import { appTheme } from '@/theme/appTheme';

/** For the lists under the search field. */
export const LIST_PROPS = {
    contentContainerStyle: { paddingHorizontal: appTheme.spacing.lg },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    maintainVisibleContentPosition: { disabled: true },
} as const;
