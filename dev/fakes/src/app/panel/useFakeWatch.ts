import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import type { WatchAction, WatchQuestion } from '@/features/watch/watchMessages';
import type { FakeWatchBridge } from '../createFakeWatchBridge';

const CROWN_DETENT_COUNT = 20;
const NO_REPLY_TEXT = 'Your phone did not reply. Check the question there.';

export type WatchScreen =
    | { name: 'list' | 'sending' | 'answered' }
    | { name: 'question'; question: WatchQuestion }
    | { name: 'crown'; question: WatchQuestion; action: WatchAction; progress: number }
    | { name: 'failed'; errorText: string };

export interface FakeWatchController {
    screen: WatchScreen;
    showScreen: (screen: WatchScreen) => void;
    chooseAction: (question: WatchQuestion, action: WatchAction) => void;
    turnCrown: (turnCount: number) => void;
    sendAnswer: (question: WatchQuestion, action: WatchAction, crownProgress: number) => Promise<void>;
}

export function useFakeWatch(bridge: FakeWatchBridge): FakeWatchController {
    const [screen, showScreen] = useState<WatchScreen>({ name: 'list' });

    useEffect(() => void bridge.sendRequest({}), [bridge]);

    const detentIndex = screen.name === 'crown' ? Math.floor(screen.progress * CROWN_DETENT_COUNT) : 0;
    useEffect(() => {
        if (detentIndex === CROWN_DETENT_COUNT) {
            void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
        } else if (detentIndex > 0) {
            void Haptics.selectionAsync();
        }
    }, [detentIndex]);

    async function sendAnswer(question: WatchQuestion, action: WatchAction, crownProgress: number): Promise<void> {
        showScreen({ name: 'sending' });
        const reply = await bridge.sendRequest({
            answer: { questionId: question.id, actionId: action.id, crownProgress },
        });
        if (reply?.isAnswered) {
            showScreen({ name: 'answered' });
            await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        } else {
            showScreen({ name: 'failed', errorText: reply?.errorText ?? NO_REPLY_TEXT });
            await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
        }
    }

    function chooseAction(question: WatchQuestion, action: WatchAction): void {
        if (action.gesture === 'crown') {
            showScreen({ name: 'crown', question, action, progress: 0 });
        } else {
            void sendAnswer(question, action, 0);
        }
    }

    function turnCrown(turnCount: number): void {
        showScreen((current) =>
            current.name === 'crown'
                ? { ...current, progress: Math.min(1, Math.max(0, current.progress + turnCount)) }
                : current,
        );
    }

    return { screen, showScreen, chooseAction, turnCrown, sendAnswer };
}
