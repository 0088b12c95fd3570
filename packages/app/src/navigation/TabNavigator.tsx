import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AgentsScreen } from '@/features/sessions/AgentsScreen';
import { useComputer } from '@/runtime/runtimeHooks';
import { sessionStrings } from '@/strings/sessions';
import { BottomTabs } from './BottomTabs';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
    const questionCount = useStore(useComputer().overview, (overview) => overview.pendingQuestions.length);
    return (
        <Tab.Navigator tabBar={(props) => <BottomTabs {...props} />} screenOptions={{ headerShown: false }}>
            <Tab.Screen
                name="Agents"
                component={AgentsScreen}
                options={{ title: sessionStrings.tabTitle, tabBarBadge: questionCount || undefined }}
            />
        </Tab.Navigator>
    );
}
