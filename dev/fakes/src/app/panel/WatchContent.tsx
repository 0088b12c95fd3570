import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Spinner } from '@/components/Spinner';
import type { FakeWatchBridge } from '../createFakeWatchBridge';
import { CrownConfirmation } from './CrownConfirmation';
import { QuestionDetail } from './QuestionDetail';
import { QuestionList } from './QuestionList';
import { StatusMessage } from './StatusMessage';
import type { FakeWatchController } from './useFakeWatch';

interface WatchContentProps {
    bridge: FakeWatchBridge;
    controller: FakeWatchController;
}

export function WatchContent({ bridge, controller }: WatchContentProps): ReactNode {
    const { screen, showScreen, chooseAction, sendAnswer } = controller;
    const snapshot = useStore(bridge.store, (state) => state.snapshot);

    if ('question' in screen && !snapshot?.questions.some(({ id }) => id === screen.question.id)) {
        const detail = 'It was answered elsewhere, or its computer is unreachable.';
        return <StatusMessage icon="time-outline" title="No longer available" detail={detail} />;
    }
    switch (screen.name) {
        case 'list':
            return <QuestionList bridge={bridge} onOpen={(question) => showScreen({ name: 'question', question })} />;
        case 'question':
            return (
                <QuestionDetail
                    question={screen.question}
                    onChoose={(action) => chooseAction(screen.question, action)}
                />
            );
        case 'crown':
            return (
                <CrownConfirmation
                    summary={screen.question.filePath ?? screen.question.command}
                    progress={screen.progress}
                    onConfirm={() => void sendAnswer(screen.question, screen.action, screen.progress)}
                />
            );
        case 'sending':
            return (
                <StatusMessage icon="paper-plane-outline" title="Sending">
                    <Spinner />
                </StatusMessage>
            );
        case 'answered':
            return (
                <StatusMessage
                    icon="checkmark-circle"
                    color="success"
                    title="Answered"
                    detail="Your computer has your answer."
                />
            );
        case 'failed':
            return (
                <StatusMessage icon="warning-outline" color="error" title="Not confirmed" detail={screen.errorText} />
            );
    }
}
