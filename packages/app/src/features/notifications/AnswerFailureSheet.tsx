import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useRuntime } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { notificationStrings } from '@/strings/notifications';

export function AnswerFailureSheet(): ReactNode {
    const { store } = useRuntime().notifications.responses;
    const failure = useStore(store, (state) => state.failure);
    const dismissFailure = (): void => store.setState({ failure: undefined });
    return (
        <Sheet title={notificationStrings.answerFailedTitle} isOpen={failure !== undefined} onClose={dismissFailure}>
            {failure && <AppText color="secondaryText">{describeError(failure.error)}</AppText>}
            {failure?.isReply && <AppText color="secondaryText">{notificationStrings.replyKept}</AppText>}
            <Button label={notificationStrings.acknowledge} onPress={dismissFailure} />
        </Sheet>
    );
}
