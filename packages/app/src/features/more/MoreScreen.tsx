import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { TabScreen } from '@/components/TabScreen';
import { moreStrings } from '@/strings/more';

export function MoreScreen(): ReactNode {
    const navigation = useNavigation();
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
            </ScrollContent>
        </TabScreen>
    );
}
