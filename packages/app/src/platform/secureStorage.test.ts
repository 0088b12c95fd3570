import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device', setItemAsync: jest.fn() }));

it('stores a key for this device only, readable after the first unlock', async () => {
    await secureStorage.setItem('name', 'key');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'key', { keychainAccessible: 'this-device' });
});
