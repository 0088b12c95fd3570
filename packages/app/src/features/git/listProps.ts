import { appTheme } from '@/theme/appTheme';

/** Rows move between sections when they are staged, and the scroll position must not follow them. */
export const NO_SCROLL_ANCHORING = { disabled: true };

export const LIST_CONTENT_STYLE = { padding: appTheme.spacing.lg };
