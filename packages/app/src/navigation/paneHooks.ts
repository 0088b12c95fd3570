import { type Route, useIsFocused, useRoute } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import type { StackRoutes } from './routes';

const MIN_SPLIT_WINDOW_WIDTH = 768;
const LIST_PANE_FRACTION = 0.3;
const MIN_LIST_PANE_WIDTH = 300;
const MAX_LIST_PANE_WIDTH = 360;

export type Pane = { kind: 'single' | 'detail' } | { kind: 'list'; screenName: string; detailRoute?: Route<string> };

export const PaneContext = createContext<Pane>({ kind: 'single' });

/** Undefined when the window is too narrow for two panes. */
export function useListPaneWidth(): number | undefined {
    const { width } = useWindowDimensions();
    const paneWidth = Math.min(Math.max(width * LIST_PANE_FRACTION, MIN_LIST_PANE_WIDTH), MAX_LIST_PANE_WIDTH);
    return width >= MIN_SPLIT_WINDOW_WIDTH ? Math.round(paneWidth) : undefined;
}

/** Like `useIsFocused`, and also true for a list that is shown beside the focused screen. */
export function useIsScreenVisible(): boolean {
    const pane = use(PaneContext);
    const { name } = useRoute();
    return useIsFocused() || (pane.kind === 'list' && pane.screenName === name);
}

/** For a list to mark its selection: the route beside it, if that is a `routeName` screen. */
export function useDetailRoute<Name extends keyof StackRoutes>(
    routeName: Name,
): { params: StackRoutes[Name] } | undefined {
    const pane = use(PaneContext);
    const detailRoute = pane.kind === 'list' ? pane.detailRoute : undefined;
    return detailRoute?.name === routeName ? { params: detailRoute.params as StackRoutes[Name] } : undefined;
}
