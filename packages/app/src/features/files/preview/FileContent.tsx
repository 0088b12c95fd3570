import type { FilePreview, FileTextPart } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { FileBrowser } from '../tree/FileBrowser';
import { usePushFile } from '../usePushFile';
import { FileDetails } from './FileDetails';
import { MediaPreview } from './MediaPreview';
import { TextPreview } from './TextPreview';

interface FileContentProps {
    preview: FilePreview;
    onSelectTextPart: (textPart: FileTextPart) => void;
    onRefresh: () => void;
}

export function FileContent({ preview, onSelectTextPart, onRefresh }: FileContentProps): ReactNode {
    const pushFile = usePushFile();
    const { content, realPath, modifiedAt } = preview;
    switch (content.kind) {
        case 'directory':
            return <FileBrowser rootPaths={[realPath]} searchPath={realPath} onOpen={pushFile} />;
        case 'text':
            return <TextPreview preview={preview} content={content} onSelectPart={onSelectTextPart} />;
        case 'image':
        case 'pdf':
            return <MediaPreview key={modifiedAt} preview={preview} content={content} onRefresh={onRefresh} />;
        case 'unsupported':
            return <FileDetails preview={preview} reason={content.reason} />;
    }
}
