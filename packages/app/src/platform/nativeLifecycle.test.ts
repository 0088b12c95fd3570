import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { nativeLifecycle } from './nativeLifecycle';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it('reports only a change of the network type', () => {
    const listener = jest.fn();
    nativeLifecycle.onNetworkChange(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    ['WIFI', 'WIFI', 'CELLULAR'].forEach((type) => emitState({ type }));

    expect(listener).toHaveBeenCalledTimes(1);
});

it('does not treat the inactive state as the background', () => {
    const listener = jest.fn();
    nativeLifecycle.onForegroundChange(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((state) => emitState(state));

    expect(listener.mock.calls).toEqual([[false], [true]]);
});
