import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FilesScreen } from '@/features/files/FilesScreen';
import { GitScreen } from '@/features/git/GitScreen';
import { MoreScreen } from '@/features/more/MoreScreen';
import { AgentsScreen } from '@/features/sessions/AgentsScreen';
import { useShareRemovalCleanup } from '@/features/sharing/useShareRemovalCleanup';
import { TerminalScreen } from '@/features/terminal/TerminalScreen';
import { useComputer } from '@/runtime/runtimeHooks';
import { fileStrings } from '@/strings/files';
import { gitStrings } from '@/strings/git';
import { moreStrings } from '@/strings/more';
import { sessionStrings } from '@/strings/sessions';
import { terminalStrings } from '@/strings/terminal';
import { BottomTabs } from './BottomTabs';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
    const questionCount = useStore(useComputer().overview, (overview) => overview.pendingQuestions.length);
    useShareRemovalCleanup();
    return (
        <Tab.Navigator tabBar={(props) => <BottomTabs {...props} />} screenOptions={{ headerShown: false }}>
            <Tab.Screen
                name="Agents"
                component={AgentsScreen}
                options={{ title: sessionStrings.tabTitle, tabBarBadge: questionCount || undefined }}
            />
            <Tab.Screen name="Terminal" component={TerminalScreen} options={{ title: terminalStrings.title }} />
            <Tab.Screen name="Git" component={GitScreen} options={{ title: gitStrings.title }} />
            <Tab.Screen name="Files" component={FilesScreen} options={{ title: fileStrings.title }} />
            <Tab.Screen name="More" component={MoreScreen} options={{ title: moreStrings.title }} />
        </Tab.Navigator>
    );
}
