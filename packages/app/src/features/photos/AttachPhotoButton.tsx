import { MAX_PHOTOS_PER_MESSAGE } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { photoStrings } from '@/strings/chat';
import type { PhotoAttachments } from './PhotoAttachments';
import type { PhotoSource } from './photoPicker';

export function AttachPhotoButton({ attachments }: { attachments: PhotoAttachments }): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const isOffline = useIsOffline();
    const isPicking = useStore(attachments.store, (state) => state.isPicking);
    const isFull = useStore(attachments.store, ({ photos }) => photos.length >= MAX_PHOTOS_PER_MESSAGE);

    function pickPhotos(source: PhotoSource): void {
        setIsOpen(false);
        void attachments.pickPhotos(source);
    }

    return (
        <>
            <IconButton
                icon="image-outline"
                label={photoStrings.attach}
                isPending={isPicking}
                isDisabled={isOffline || isFull}
                onPress={() => setIsOpen(true)}
            />
            <Sheet title={photoStrings.attach} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <ListGroup>
                    <ListRow
                        icon="camera-outline"
                        title={photoStrings.takePhoto}
                        onPress={() => pickPhotos('camera')}
                    />
                    <ListRow
                        icon="images-outline"
                        title={photoStrings.chooseFromLibrary}
                        onPress={() => pickPhotos('library')}
                    />
                </ListGroup>
            </Sheet>
        </>
    );
}
