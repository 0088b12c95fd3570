import { authenticateAsync } from 'expo-local-authentication';
import { AppState } from 'react-native';
import { authenticateUser } from './authenticateUser';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

it('prompts only once the app is active', async () => {
    AppState.currentState = 'inactive';
    authenticateAsync.mockReset().mockResolvedValue({ success: true });

    const result = authenticateUser({ title: 'Unlock' });

    expect(authenticateAsync).not.toHaveBeenCalled();
    const [, emitState] = AppState.addEventListener.mock.lastCall;
    emitState('active');
    expect(await result).toBe(true);
});

it('fails on a device without a passcode', async () => {
    AppState.currentState = 'active';
    authenticateAsync.mockResolvedValue({ success: false, error: 'not_enrolled' });

    expect(await authenticateUser({ title: 'Unlock' })).toBe(false);
});
