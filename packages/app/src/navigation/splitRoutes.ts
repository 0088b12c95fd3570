import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';

/**
 * The index of the route that a wide window shows as its list. The routes above it are the list's details. Undefined when
 * the stack has no list.
 */
export function findListRouteIndex(routes: Route<string>[]): number | undefined {
    const index = routes.findLastIndex(
        (route) =>
            route.name === 'Pipelines' || (route.name === 'Tabs' && getFocusedRouteNameFromRoute(route) !== 'Terminal'),
    );
    return index === -1 ? undefined : index;
}

/** What the list opens replaces its details. What a detail opens, or code outside any screen, goes on top of them. */
export function getRoutesBeforeOpening<StackRoute extends Route<string>>(
    routes: StackRoute[],
    sourceKey: string | undefined,
): StackRoute[] {
    const listRouteCount = (findListRouteIndex(routes) ?? routes.length) + 1;
    const isOpenedByList =
        sourceKey !== undefined && !routes.slice(listRouteCount).some(({ key }) => key === sourceKey);
    return isOpenedByList ? routes.slice(0, listRouteCount) : routes;
}
