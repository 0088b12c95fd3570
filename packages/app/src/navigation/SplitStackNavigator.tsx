import {
    createNavigatorFactory,
    type ParamListBase,
    type StackActionHelpers,
    type StackNavigationState,
    StackRouter,
    type StackRouterOptions,
    type TypedNavigator,
    useNavigationBuilder,
} from '@react-navigation/native';
import type {
    NativeStackNavigationEventMap,
    NativeStackNavigationOptions,
    NativeStackNavigatorProps,
    NativeStackTypeBag,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { getRoutesBeforeOpening } from './splitRoutes';
import { SplitStackView } from './SplitStackView';

function createSplitRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
    const stackRouter = StackRouter(options);
    return {
        ...stackRouter,
        getStateForAction: (state, action, routerOptions) => {
            if (action.type !== 'NAVIGATE') {
                return stackRouter.getStateForAction(state, action, routerOptions);
            }
            const routes = getRoutesBeforeOpening(state.routes, action.source);
            return stackRouter.getStateForAction({ ...state, routes, index: routes.length - 1 }, action, routerOptions);
        },
    };
}

function SplitStackNavigator(props: NativeStackNavigatorProps): ReactNode {
    const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
        StackNavigationState<ParamListBase>,
        StackRouterOptions,
        StackActionHelpers<ParamListBase>,
        NativeStackNavigationOptions,
        NativeStackNavigationEventMap
    >(createSplitRouter, props);
    return render(
        <SplitStackView state={state} navigation={navigation} descriptors={descriptors} describe={describe} />,
    );
}

/** A native stack that a wide window shows in two panes. */
export const SplitStack = createNavigatorFactory(SplitStackNavigator)() as TypedNavigator<NativeStackTypeBag>;
