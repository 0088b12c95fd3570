import { StackActions, useNavigation } from '@react-navigation/native';
import type { SharedDirectory } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ScrollContent } from '@/components/ScrollContent';
import { DirectoryPicker } from '@/features/sharing/DirectoryPicker';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { processStrings } from '@/strings/processes';
import { useSaveAndStartScript } from './processHooks';
import { ScriptChoices } from './ScriptChoices';

const DEFAULT_SCRIPT_NAME = 'dev';

interface AddDevServerFormProps {
    directories: SharedDirectory[];
    defaultPath: string;
}

export function AddDevServerForm({ directories, defaultPath }: AddDevServerFormProps): ReactNode {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const [workingDirectory, setWorkingDirectory] = useState(defaultPath);
    const [scriptName, setScriptName] = useState(DEFAULT_SCRIPT_NAME);
    const scriptQuery = useDaemonQuery('proc.scripts', { workingDirectory });
    const saveMutation = useSaveAndStartScript();
    const scripts = scriptQuery.isSuccess ? scriptQuery.data.scripts : [];
    const selectedScript = scripts.find(({ name }) => name === scriptName);

    function openDevServer(devServerId: string): void {
        navigation.dispatch(StackActions.replace('DevServer', { devServerId }));
    }

    const notice = (
        <>
            {saveMutation.error && <Banner message={describeError(saveMutation.error)} />}
            {selectedScript && (
                <AppText variant="code" color="secondaryText" numberOfLines={2} isCentered>
                    {revealHiddenCharacters(selectedScript.command)}
                </AppText>
            )}
        </>
    );
    return (
        <>
            <ScrollContent>
                <DirectoryPicker
                    sharedDirectories={directories}
                    selectedPath={workingDirectory}
                    onSelect={setWorkingDirectory}
                />
                <ScriptChoices query={scriptQuery} selectedName={scriptName} onSelect={setScriptName} />
                <Footnote text={processStrings.otherCommandHint} />
            </ScrollContent>
            <ActionBar notice={notice}>
                <Button
                    icon="play-outline"
                    label={processStrings.saveAndStart}
                    isPending={saveMutation.isPending}
                    isDisabled={isOffline || !selectedScript}
                    onPress={() => saveMutation.mutate({ workingDirectory, scriptName }, { onSuccess: openDevServer })}
                />
            </ActionBar>
        </>
    );
}
