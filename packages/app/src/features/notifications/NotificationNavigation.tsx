import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useEffect } from 'react';
import { useStore } from 'zustand';
import type { SessionRoutes } from '@/features/sessions/routes';
import { ComputerContext, useRuntime } from '@/runtime/runtimeHooks';
import { AnswerFailureSheet } from './AnswerFailureSheet';

function useVisibleScreenReporting(): void {
    const { presenter } = useRuntime().notifications;
    const container = use(NavigationContainerRefContext);
    const computer = use(ComputerContext);

    useEffect(() => {
        function reportVisibleScreen(): void {
            const route = container?.getCurrentRoute();
            if (computer && route?.name === 'Chat') {
                presenter.setVisibleScreen({ computer, sessionId: (route.params as SessionRoutes['Chat']).sessionId });
            } else if (computer && route?.name === 'Agents') {
                presenter.setVisibleScreen({ computer });
            } else {
                presenter.setVisibleScreen(undefined);
            }
        }
        reportVisibleScreen();
        return container?.addListener('state', reportVisibleScreen);
    }, [container, computer, presenter]);
}

function useDestinationNavigation(): void {
    const { computers, notifications } = useRuntime();
    const { store } = notifications.responses;
    const navigation = useNavigation();
    const computer = use(ComputerContext);
    const destination = useStore(store, (state) => state.destination);

    useEffect(() => {
        // After a change of the selection, the navigator that replaces this one opens the destination.
        if (!destination || computer !== computers.store.getState().selectedComputer) {
            return;
        }
        store.setState({ destination: undefined });
        if (destination.computer === computer) {
            navigation.navigate('Chat', { sessionId: destination.sessionId });
        } else {
            // The plan did not permit selecting that computer.
            navigation.navigate('Subscription');
        }
    }, [computer, computers, destination, navigation, store]);
}

/** Connects notifications to the navigator. Mount it inside `NavigationContainer`, after the navigator. */
export function NotificationNavigation(): ReactNode {
    useVisibleScreenReporting();
    useDestinationNavigation();
    return <AnswerFailureSheet />;
}
