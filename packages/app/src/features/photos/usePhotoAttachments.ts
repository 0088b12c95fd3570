import { useEffect } from 'react';
import type { AppRuntime } from '@/runtime/appRuntime';
import type { PairedComputer } from '@/runtime/PairedComputer';
import { useComputer, useRuntime } from '@/runtime/runtimeHooks';
import { PhotoAttachments } from './PhotoAttachments';
import { getImageQueryKey } from './useChatImage';

const draftsByComputer = new WeakMap<PairedComputer, Map<string, PhotoAttachments>>();

function createAttachments({ services, queryClient }: AppRuntime, computer: PairedComputer): PhotoAttachments {
    return new PhotoAttachments(services, computer.connection, ({ id, uri }) => {
        // The chat then shows the photo without downloading it.
        queryClient.setQueryData(getImageQueryKey(computer.fingerprint, id), uri);
    });
}

function getAttachments(runtime: AppRuntime, computer: PairedComputer, draftKey: string): PhotoAttachments {
    const drafts = draftsByComputer.get(computer) ?? new Map<string, PhotoAttachments>();
    const attachments = drafts.get(draftKey) ?? createAttachments(runtime, computer);
    drafts.set(draftKey, attachments);
    draftsByComputer.set(computer, drafts);
    return attachments;
}

/** The photos of one draft. They stay in memory, and keep uploading, when the screen is closed. */
export function usePhotoAttachments(draftKey: string): PhotoAttachments {
    const attachments = getAttachments(useRuntime(), useComputer(), draftKey);
    useEffect(() => () => attachments.clearPickFailure(), [attachments]);
    return attachments;
}
