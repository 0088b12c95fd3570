import { addNetworkStateListener, type NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import type { AppLifecycle } from '@/services';

export const nativeLifecycle: AppLifecycle = {
    isForeground: () => AppState.currentState !== 'background',
    onForegroundChange: (listener) => {
        const subscription = AppState.addEventListener('change', (state) => {
            // iOS reports `inactive` under a system prompt and in the app switcher, where the app still runs.
            if (state !== 'inactive') {
                listener(state === 'active');
            }
        });
        return () => subscription.remove();
    },
    onNetworkChange: (listener) => {
        let previousType: NetworkStateType | undefined;
        // The first event is the current state, and Android sends more for every change of signal strength.
        const subscription = addNetworkStateListener(({ type }) => {
            if (previousType !== undefined && type !== previousType) {
                listener();
            }
            previousType = type;
        });
        return () => subscription.remove();
    },
};
