import type { Pipeline } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AgeText } from '@/components/AgeText';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { CiStatusBadge } from '../CiStatusBadge';
import { listSourceProperties } from './pipelineProperties';
import { PropertyList } from './PropertyList';

export function PipelineSummary({ pipeline }: { pipeline: Pipeline }): ReactNode {
    return (
        <ListGroup>
            <View testID="pipeline-summary" style={styles.heading}>
                <AppText variant="header">{pipeline.name}</AppText>
                <View style={styles.status}>
                    <CiStatusBadge status={pipeline.status} />
                    <AgeText timestamp={pipeline.createdAt} />
                </View>
            </View>
            <PropertyList properties={listSourceProperties(pipeline)} />
        </ListGroup>
    );
}

const styles = StyleSheet.create((theme) => ({
    heading: { gap: theme.spacing.sm, padding: theme.spacing.md },
    status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
