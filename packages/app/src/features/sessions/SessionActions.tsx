import { StackActions, useNavigation } from '@react-navigation/native';
import { type AgentSession, isTurnInProgress } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { sessionStrings } from '@/strings/sessions';

type SessionAction = 'end' | 'archive';

export function SessionActions({ session }: { session: AgentSession }): ReactNode {
    const { id: sessionId, isArchived, externalControl, state } = session;
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const ending = useDaemonMutation('session.end');
    const archiving = useDaemonMutation('session.archive');
    const [unconfirmedAction, setUnconfirmedAction] = useState<SessionAction>();
    const error = ending.error ?? archiving.error;

    function runAction(action: SessionAction | undefined): void {
        setUnconfirmedAction(undefined);
        if (action === 'end') {
            ending.mutate({ sessionId });
        } else if (action === 'archive') {
            archiving.mutate(
                { sessionId, isArchived: !isArchived },
                { onSuccess: () => navigation.dispatch(StackActions.popToTop()) },
            );
        }
    }

    /** Only an action that would stop work in progress needs a confirmation. */
    const requestAction = isTurnInProgress(session) && !externalControl ? setUnconfirmedAction : runAction;

    return (
        <>
            {error && <Banner message={describeError(error)} />}
            <Button
                variant="secondary"
                icon="archive-outline"
                label={isArchived ? sessionStrings.unarchive : sessionStrings.archive}
                isPending={archiving.isPending}
                isDisabled={isOffline}
                onPress={() => requestAction('archive')}
            />
            {state !== 'finished' && !externalControl && (
                <Button
                    variant="destructive"
                    icon="power-outline"
                    label={sessionStrings.end}
                    isPending={ending.isPending}
                    isDisabled={isOffline}
                    onPress={() => requestAction('end')}
                />
            )}
            <ConfirmSheet
                isOpen={unconfirmedAction !== undefined}
                onClose={() => setUnconfirmedAction(undefined)}
                title={sessionStrings.stopTitle}
                description={sessionStrings.formatStopDescription(session.agentName)}
                isDestructive
                action={{ label: sessionStrings.stopConfirm, onPress: () => runAction(unconfirmedAction) }}
            />
        </>
    );
}
