import { type AgentSession, MAX_TOPIC_LENGTH } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { sessionStrings } from '@/strings/sessions';

export function TopicForm({ session }: { session: AgentSession }): ReactNode {
    const isOffline = useIsOffline();
    const renaming = useDaemonMutation('session.rename');
    const [editedTopic, setEditedTopic] = useState<string>();
    const topic = editedTopic?.trim();

    function saveTopic(): void {
        if (topic) {
            renaming.mutate({ sessionId: session.id, topic }, { onSuccess: () => setEditedTopic(undefined) });
        }
    }

    return (
        <>
            <TextField
                label={sessionStrings.name}
                value={editedTopic ?? session.topic}
                maxLength={MAX_TOPIC_LENGTH}
                readOnly={isOffline}
                enterKeyHint="done"
                errorText={renaming.error ? describeError(renaming.error) : undefined}
                onChangeText={setEditedTopic}
                onSubmitEditing={saveTopic}
            />
            {editedTopic !== undefined && (
                <Button
                    label={sessionStrings.rename}
                    isPending={renaming.isPending}
                    isDisabled={isOffline || !topic}
                    onPress={saveTopic}
                />
            )}
        </>
    );
}
