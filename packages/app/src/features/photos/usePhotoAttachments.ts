import { useEffect, useState } from 'react';
import { useComputer, useRuntime } from '@/runtime/runtimeHooks';
import { PhotoAttachments } from './PhotoAttachments';
import { getImageQueryKey } from './useChatImage';

export function usePhotoAttachments(): PhotoAttachments {
    const { services, queryClient } = useRuntime();
    const { fingerprint, connection } = useComputer();
    const [attachments] = useState(
        // The chat then shows the photo without downloading it.
        () =>
            new PhotoAttachments(services, connection, ({ id, uri }) =>
                queryClient.setQueryData(getImageQueryKey(fingerprint, id), uri),
            ),
    );
    useEffect(() => () => attachments.removeAllPhotos(), [attachments]);
    return attachments;
}
