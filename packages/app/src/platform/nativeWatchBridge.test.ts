import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    updateApplicationContext: jest.fn(),
    replyToMessageWithId: jest.fn(),
};
NativeModules.WatchConnectivity = nativeModule;
const { createNativeWatchBridge } = require('./nativeWatchBridge');

if (Platform.OS === 'ios') {
    it('publishes a snapshot as the application context', () => {
        createNativeWatchBridge().publishSnapshot('{"status":"ready"}');

        expect(nativeModule.updateApplicationContext).toHaveBeenCalledWith({ json: '{"status":"ready"}' });
    });

    it("replies to a request with the handler's result", async () => {
        createNativeWatchBridge().onRequest(async (requestJson) => `[${requestJson}]`);

        DeviceEventEmitter.emit('WatchReceiveMessage', { id: 'message-1', json: '{}' });
        await new Promise(setImmediate);

        expect(nativeModule.replyToMessageWithId).toHaveBeenCalledWith('message-1', { json: '[{}]' });
    });
} else {
    it('has no bridge', () => {
        expect(createNativeWatchBridge()).toBeUndefined();
    });
}
