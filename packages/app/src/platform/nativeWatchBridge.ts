import { Platform } from 'react-native';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import type { WatchBridge } from '@/features/watch/watchBridge';

/** The JSON travels as text under one key, because the library overwrites a message's `id`. */
type Envelope = { json: string };

/** Undefined on Android, where the library exports none of these functions. */
export function createNativeWatchBridge(): WatchBridge | undefined {
    if (Platform.OS !== 'ios') {
        return undefined;
    }
    return {
        publishSnapshot: (json) => updateApplicationContext({ json }),
        onRequest: (handleRequest) => {
            // The library queues the request that launched the app until the first listener is added.
            watchEvents.addListener<Envelope, Envelope>('message', (message, sendReply) => {
                void handleRequest(message.json).then((json) => sendReply?.({ json }));
            });
        },
    };
}
