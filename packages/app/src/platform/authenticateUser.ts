import { authenticateAsync } from 'expo-local-authentication';
import { AppState } from 'react-native';
import type { UnlockPrompt } from '@/features/notifications/notifier';

function waitUntilActive(): Promise<void> {
    return new Promise((resolve) => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') {
                subscription.remove();
                resolve();
            }
        });
    });
}

export async function authenticateUser({ title, description }: UnlockPrompt): Promise<boolean> {
    // A notification's action can arrive while the app is still opening, when the system would refuse the prompt.
    if (AppState.currentState !== 'active') {
        await waitUntilActive();
    }
    const { success } = await authenticateAsync({ promptMessage: title, promptDescription: description });
    return success;
}
