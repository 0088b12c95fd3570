import { appTheme } from '@/theme/appTheme';
import { ListCell } from './ListCell';

/** The defaults of a virtualized list that is read from the top. */
export const LIST_PROPS = {
    CellRendererComponent: ListCell,
    contentContainerStyle: { padding: appTheme.spacing.lg },
    // A new first row must push the others down, not appear above the visible area.
    maintainVisibleContentPosition: { disabled: true },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
} as const;
