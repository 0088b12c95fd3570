import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { PipelineDetail } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { CardSegment } from '@/components/CardSegment';
import { SectionCaption } from '@/components/SectionCaption';
import { TourTarget } from '@/features/tours/TourTarget';
import { ciStrings } from '@/strings/ci';
import { CardNote } from '../CardNote';
import { PIPELINE_LIST_PROPS } from '../listProps';
import type { CiRoutes } from '../routes';
import { ApproveSheet } from './ApproveSheet';
import { GateCard } from './GateCard';
import { JobRow } from './JobRow';
import { OutcomeBanner } from './OutcomeBanner';
import { PipelineSummary } from './PipelineSummary';
import { RerunSheet } from './RerunSheet';
import { usePipelineActions } from './usePipelineActions';

export function PipelineContent({
    provider,
    reference,
    pipeline,
    jobs,
    gates,
}: CiRoutes['Pipeline'] & PipelineDetail): ReactNode {
    const navigation = useNavigation();
    const actions = usePipelineActions(reference);
    const { target, openConfirmation } = actions;
    const sheetProps = { actions, pipeline, project: reference.project };

    const header = (
        <View style={styles.header}>
            <PipelineSummary pipeline={pipeline} />
            {pipeline.status === 'unknown' && (
                <Banner
                    tone="neutral"
                    icon="help-circle-outline"
                    message={ciStrings.formatUnknownStatus(ciStrings.providers[provider], pipeline.rawStatus)}
                />
            )}
            {gates.map((gate) => (
                <GateCard key={gate.id} gate={gate} onApprove={() => openConfirmation({ type: 'approve', gate })} />
            ))}
            <SectionCaption text={ciStrings.jobs} />
        </View>
    );

    return (
        <>
            <OutcomeBanner provider={provider} reference={reference} actions={actions} />
            <FlashList
                {...PIPELINE_LIST_PROPS}
                data={jobs}
                keyExtractor={({ id }) => id}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <CardSegment isFirst isLast>
                        <CardNote text={ciStrings.noJobs} />
                    </CardSegment>
                }
                renderItem={({ item: job, index }) => (
                    <CardSegment isFirst={index === 0} isLast={index === jobs.length - 1}>
                        <TourTarget hintId="pipelineJobs">
                            <JobRow
                                job={job}
                                onOpenLog={() =>
                                    navigation.navigate('JobLog', {
                                        provider,
                                        reference,
                                        jobId: job.id,
                                        jobName: job.name,
                                    })
                                }
                                onRerun={(scope) => openConfirmation({ type: 'rerun', job, scope })}
                            />
                        </TourTarget>
                    </CardSegment>
                )}
            />
            {target?.type === 'rerun' && <RerunSheet {...sheetProps} job={target.job} scope={target.scope} />}
            {target?.type === 'approve' && <ApproveSheet key={target.gate.id} {...sheetProps} gate={target.gate} />}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { gap: theme.spacing.lg },
}));
