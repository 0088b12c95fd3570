import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { ciStrings } from '@/strings/ci';
import { describeError } from '@/strings/errors';
import type { CiRoutes } from '../routes';
import type { PipelineActions } from './usePipelineActions';

/** The state of the last action, once its sheet is closed. */
export function OutcomeBanner({
    provider,
    reference,
    actions,
}: CiRoutes['Pipeline'] & { actions: PipelineActions }): ReactNode {
    const navigation = useNavigation();
    const { isConfirming, isPending, outcome, error } = actions;
    if (isConfirming) {
        return null;
    }
    if (isPending) {
        return <Banner tone="neutral" icon="time-outline" message={ciStrings.actionPending} isFullWidth />;
    }
    if (!outcome) {
        return error && <Banner title={ciStrings.providers[provider]} message={describeError(error)} isFullWidth />;
    }
    const { message, newPipelineId } = outcome;
    const openPipeline = (pipelineId: string): void =>
        navigation.navigate('Pipeline', { provider, reference: { ...reference, pipelineId } });
    const action = newPipelineId ? { label: ciStrings.show, onPress: () => openPipeline(newPipelineId) } : undefined;
    return <Banner tone="success" icon="checkmark-circle-outline" message={message} action={action} isFullWidth />;
}
