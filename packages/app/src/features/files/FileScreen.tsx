import type { FileTextPart } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { NotSharedState } from '@/features/sharing/NotSharedState';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { getBaseName } from '@/formatting/getBaseName';
import { joinDetails } from '@/formatting/joinDetails';
import type { ScreenProps } from '@/navigation/screenTable';
import { useComputerRecord, useIsOffline } from '@/runtime/runtimeHooks';
import { fileStrings } from '@/strings/files';
import { formatByteCount } from './formatByteCount';
import { CopyPathButton } from './preview/CopyPathButton';
import { FileContent } from './preview/FileContent';
import type { FileRoutes } from './routes';
import { useFileQuery } from './useFileQuery';

function FileView({ path }: { path: string }): ReactNode {
    const [textPart, setTextPart] = useState<FileTextPart>('head');
    const query = useFileQuery('fs.preview', { path, textPart });
    const isOffline = useIsOffline();
    const displayPath = abbreviatePath(path, useComputerRecord().homeDirectory);
    const file = query.data?.content.kind === 'directory' ? undefined : query.data;
    const refreshPreview = (): void => void query.refetch();
    return (
        <StackScreen
            title={getBaseName(path)}
            subtitle={joinDetails(file && formatByteCount(file.byteCount), displayPath)}
            headerActions={
                <>
                    <CopyPathButton path={path} />
                    {file && (
                        <IconButton
                            icon="refresh-outline"
                            label={fileStrings.refresh}
                            isPending={query.isFetching}
                            isDisabled={isOffline}
                            onPress={refreshPreview}
                        />
                    )}
                </>
            }
        >
            <QueryContent query={query}>
                {(preview) =>
                    preview ? (
                        <FileContent preview={preview} onSelectTextPart={setTextPart} onRefresh={refreshPreview} />
                    ) : (
                        <NotSharedState />
                    )
                }
            </QueryContent>
        </StackScreen>
    );
}

export function FileScreen({ route }: ScreenProps<FileRoutes['File']>): ReactNode {
    return <FileView key={route.params.path} path={route.params.path} />;
}
