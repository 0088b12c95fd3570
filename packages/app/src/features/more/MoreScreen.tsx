import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { TabScreen } from '@/components/TabScreen';
import { RepeatToursRow } from '@/features/tours/RepeatToursRow';
import { useAccountState, useRuntime } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { moreStrings } from '@/strings/more';
import { subscriptionStrings } from '@/strings/subscription';

export function MoreScreen(): ReactNode {
    const navigation = useNavigation();
    const computerCount = useStore(useRuntime().computers.store, ({ computers }) => computers.length);
    const { entitlement, isEntitled } = useAccountState();
    return (
        <TabScreen title={moreStrings.title}>
            <ScrollContent>
                <ListGroup caption={moreStrings.toolsCaption}>
                    <ListRow
                        icon="pulse-outline"
                        title={moreStrings.processes}
                        subtitle={moreStrings.processesDescription}
                        onPress={() => navigation.navigate('Processes')}
                    />
                    <ListRow
                        icon="git-network-outline"
                        title={moreStrings.pipelines}
                        subtitle={moreStrings.pipelinesDescription}
                        onPress={() => navigation.navigate('Pipelines')}
                    />
                </ListGroup>
                <ListGroup caption={moreStrings.settingsCaption}>
                    <ListRow
                        icon="desktop-outline"
                        title={computerStrings.title}
                        subtitle={moreStrings.formatPairedCount(computerCount)}
                        onPress={() => navigation.navigate('Computers')}
                    />
                    <ListRow
                        icon="notifications-outline"
                        title={moreStrings.notifications}
                        subtitle={moreStrings.notificationsDescription}
                        onPress={() => navigation.navigate('Notifications')}
                    />
                    <ListRow
                        icon="card-outline"
                        title={subscriptionStrings.title}
                        subtitle={subscriptionStrings.planNames[isEntitled ? entitlement.plan : 'free']}
                        onPress={() => navigation.navigate('Subscription')}
                    />
                </ListGroup>
                <ListGroup caption={moreStrings.helpCaption}>
                    <RepeatToursRow />
                </ListGroup>
            </ScrollContent>
        </TabScreen>
    );
}
