import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverUrlSchema } from '@sidedesk/protocol';
import * as Clipboard from 'expo-clipboard';
import * as Device from 'expo-device';
import { Linking, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { unavailablePush } from '@/features/notifications/push';
import { unavailableBilling } from '@/features/subscription/billing';
import type { AppServices } from '@/services';
import { authenticateUser } from './authenticateUser';
import { createNativeWebSocket } from './createNativeWebSocket';
import { expoCrypto } from './expoCrypto';
import { NativeHtmlView } from './NativeHtmlView';
import { nativeLifecycle } from './nativeLifecycle';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNativeWatchBridge } from './nativeWatchBridge';
import { createAndroidForegroundService } from './notifee/androidNotifications';
import { createNotifeeNotifier } from './notifee/notifeeNotifier';
import { secureStorage } from './secureStorage';
import { startCrashReporting } from './sentryCrashReporter';
import { zeroconfDiscovery } from './zeroconfDiscovery';

function openWebLink(url: string): void {
    if (/^https?:\/\//i.test(url)) {
        void Linking.openURL(url);
    }
}

export function createNativeServices(): AppServices {
    return {
        // First, so that a failure of another service is reported.
        reportError: startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN),
        crypto: expoCrypto,
        createWebSocket: createNativeWebSocket,
        deviceName: Device.deviceName ?? Device.modelName ?? '',
        serverUrl: serverUrlSchema.safeParse(process.env.EXPO_PUBLIC_SERVER_URL).data,
        fetch: (url, init) => fetch(url, init),
        billing: unavailableBilling,
        secureStorage,
        preferenceStorage: AsyncStorage,
        openCacheStorage: (encryptionKey) => createMMKV({ id: 'cache', encryptionKey, encryptionType: 'AES-256' }),
        discovery: zeroconfDiscovery,
        lifecycle: nativeLifecycle,
        notifier: createNotifeeNotifier(),
        push: unavailablePush,
        foregroundService: Platform.OS === 'android' ? createAndroidForegroundService() : undefined,
        watchBridge: createNativeWatchBridge(),
        authenticateUser,
        photoPicker: nativePhotoPicker,
        HtmlView: NativeHtmlView,
        clipboard: { readText: () => Clipboard.getStringAsync(), writeText: (text) => Clipboard.setStringAsync(text) },
        openWebLink,
        openSystemSettings: () => void Linking.openSettings(),
    };
}
