import type { ReactNode } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { SharedDirectoriesContent } from '@/features/sharing/SharedDirectoriesContent';
import { processStrings } from '@/strings/processes';
import { AddDevServerForm } from './AddDevServerForm';

export function AddDevServerScreen(): ReactNode {
    return (
        <StackScreen title={processStrings.addDevServer}>
            <SharedDirectoriesContent>
                {(directories) => <AddDevServerForm directories={directories} defaultPath={directories[0].path} />}
            </SharedDirectoriesContent>
        </StackScreen>
    );
}
