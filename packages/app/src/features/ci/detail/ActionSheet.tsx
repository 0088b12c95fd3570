import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { type Property, PropertyList } from './PropertyList';
import type { PipelineActions } from './usePipelineActions';

interface ActionSheetProps {
    actions: PipelineActions;
    title: string;
    description: string;
    properties: Property[];
    confirmLabel: string;
    onConfirm: () => void;
    children?: ReactNode;
}

/** The confirmation of a rerun or an approval. It stays open to show a failure. */
export function ActionSheet({
    actions,
    properties,
    confirmLabel,
    onConfirm,
    children,
    ...texts
}: ActionSheetProps): ReactNode {
    const { isConfirming, isPending, error, closeConfirmation } = actions;
    // The sheet still takes taps while it slides away.
    const isDisabled = useIsOffline() || !isConfirming;
    return (
        <ConfirmSheet
            {...texts}
            isOpen={isConfirming}
            onClose={closeConfirmation}
            action={{ label: confirmLabel, onPress: onConfirm, isPending, isDisabled }}
        >
            <Card>
                <PropertyList properties={properties} />
            </Card>
            {children}
            {error && <Banner message={describeError(error)} />}
        </ConfirmSheet>
    );
}
