import { useNavigation } from '@react-navigation/native';
import type { PipelineDetail } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { CardSegment } from '@/components/CardSegment';
import { ListHeader } from '@/components/ListHeader';
import { SectionCaption } from '@/components/SectionCaption';
import { TourTarget } from '@/features/tours/TourTarget';
import { ciStrings } from '@/strings/ci';
import { CardNote } from '../CardNote';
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
        <ListHeader>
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
        </ListHeader>
    );

    return (
        <>
            <OutcomeBanner provider={provider} reference={reference} actions={actions} />
            <CardList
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
