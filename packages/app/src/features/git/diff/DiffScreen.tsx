import { useNavigation } from '@react-navigation/native';
import { isChangeArea } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { StackScreen } from '@/components/StackScreen';
import { abbreviateCommitId } from '@/formatting/abbreviateCommitId';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { getBaseName } from '@/formatting/getBaseName';
import type { ScreenProps } from '@/navigation/screenTable';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { commitStrings, diffStrings } from '@/strings/git';
import type { GitRoutes } from '../routes';
import { FileReviewPanel } from './FileReviewPanel';

export function DiffScreen({ route }: ScreenProps<GitRoutes['Diff']>): ReactNode {
    const navigation = useNavigation();
    const { path, source } = route.params;
    const { homeDirectory } = useComputerRecord();
    const subtitle =
        source && !isChangeArea(source)
            ? commitStrings.formatTitle(abbreviateCommitId(source.commitId))
            : abbreviatePath(path, homeDirectory);
    return (
        <StackScreen
            title={getBaseName(path)}
            subtitle={subtitle}
            headerActions={
                <IconButton
                    icon="document-text-outline"
                    label={diffStrings.showWholeFile}
                    onPress={() => navigation.navigate('File', { path })}
                />
            }
        >
            <FileReviewPanel key={JSON.stringify(route.params)} path={path} source={source} />
        </StackScreen>
    );
}
