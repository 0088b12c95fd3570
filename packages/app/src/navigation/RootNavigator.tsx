import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';
import { ciScreens } from '@/features/ci/screens';
import { computerScreens } from '@/features/computers/screens';
import { fileScreens } from '@/features/files/screens';
import { gitScreens } from '@/features/git/screens';
import { NotificationNavigation } from '@/features/notifications/NotificationNavigation';
import { notificationScreens } from '@/features/notifications/screens';
import { pairingScreens } from '@/features/pairing/screens';
import { processScreens } from '@/features/processes/screens';
import { sessionScreens } from '@/features/sessions/screens';
import { subscriptionScreens } from '@/features/subscription/screens';
import { TourProvider } from '@/features/tours/TourProvider';
import { ComputerContext, useRuntime } from '@/runtime/runtimeHooks';
import { appTheme } from '@/theme/appTheme';
import type { StackRoutes } from './routes';
import type { ScreenTable } from './screenTable';
import { SplitStack } from './SplitStackNavigator';
import { TabNavigator } from './TabNavigator';

const SCREENS: ScreenTable<StackRoutes> = {
    Tabs: TabNavigator,
    ...pairingScreens,
    ...computerScreens,
    ...subscriptionScreens,
    ...ciScreens,
    ...fileScreens,
    ...gitScreens,
    ...notificationScreens,
    ...processScreens,
    ...sessionScreens,
};

const NAVIGATION_THEME: Theme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, primary: appTheme.colors.accent, background: appTheme.colors.background },
};

export function RootNavigator(): ReactNode {
    const computer = useStore(useRuntime().computers.store, (state) => state.selectedComputer);
    return (
        // The key discards every screen of the previous computer when the selection changes.
        <ComputerContext key={computer?.fingerprint} value={computer}>
            <NavigationContainer theme={NAVIGATION_THEME}>
                <BottomSheetModalProvider>
                    <TourProvider>
                        <SplitStack.Navigator
                            initialRouteName={computer ? 'Tabs' : 'Welcome'}
                            screenOptions={{ headerShown: false }}
                        >
                            {Object.entries(SCREENS).map(([name, component]) => (
                                <SplitStack.Screen key={name} name={name} component={component as ComponentType} />
                            ))}
                        </SplitStack.Navigator>
                    </TourProvider>
                    <NotificationNavigation />
                </BottomSheetModalProvider>
            </NavigationContainer>
        </ComputerContext>
    );
}
