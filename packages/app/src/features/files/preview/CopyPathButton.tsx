import { type MutationStatus, useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TourTarget } from '@/features/tours/TourTarget';
import { useRuntime } from '@/runtime/runtimeHooks';
import { fileStrings } from '@/strings/files';

const RESULT_DISPLAY_MS = 2000;
const BUTTONS_BY_STATUS: Record<MutationStatus, { icon: IconName; label: string }> = {
    idle: { icon: 'copy-outline', label: fileStrings.copyPath },
    pending: { icon: 'copy-outline', label: fileStrings.copyPath },
    success: { icon: 'checkmark', label: fileStrings.pathCopied },
    error: { icon: 'alert-circle-outline', label: fileStrings.copyFailed },
};

export function CopyPathButton({ path }: { path: string }): ReactNode {
    const { clipboard } = useRuntime().services;
    const { status, mutate, reset } = useMutation({ mutationFn: () => clipboard.writeText(path) });
    useEffect(() => {
        const timer = status === 'idle' ? undefined : setTimeout(reset, RESULT_DISPLAY_MS);
        return () => clearTimeout(timer);
    }, [status, reset]);
    return (
        <TourTarget hintId="copyPath">
            <IconButton {...BUTTONS_BY_STATUS[status]} onPress={mutate} />
        </TourTarget>
    );
}
