import type { ClientEnvironment, FetchFunction, Unsubscribe } from '@sidedesk/client';
import type { NetworkAddress } from '@sidedesk/protocol';
import type { ComponentType } from 'react';
import type { HtmlViewProps } from './features/files/htmlView';
import type { ForegroundService, Notifier, UnlockPrompt } from './features/notifications/notifier';
import type { Push } from './features/notifications/push';
import type { PhotoPicker } from './features/photos/photoPicker';
import type { Billing } from './features/subscription/billing';
import type { WatchBridge } from './features/watch/watchBridge';

export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

/** Synchronous, so that a screen can draw from it in its first render. */
export interface CacheStorage {
    getString(key: string): string | undefined;
    set(key: string, value: string): void;
    remove(key: string): void;
    getAllKeys(): string[];
}

/** An mDNS announcement. Nothing in it is authenticated. */
export interface DiscoveredComputer {
    name: string;
    fingerprint: string;
    isPairing: boolean;
    addresses: NetworkAddress[];
}

export interface DiscoveryListener {
    onComputersChange: (computers: DiscoveredComputer[]) => void;
    onError: () => void;
}

export interface Discovery {
    startScan(listener: DiscoveryListener): Unsubscribe;
}

export interface AppLifecycle {
    isForeground(): boolean;
    onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
    onNetworkChange(listener: () => void): Unsubscribe;
}

/** Everything that the app takes from the device. Each entry point supplies its own implementation. */
export interface AppServices extends ClientEnvironment {
    deviceName: string;
    /** Undefined in a build without a server, which has only the free plan. */
    serverUrl?: string;
    fetch: FetchFunction;
    billing: Billing;
    secureStorage: KeyValueStorage;
    preferenceStorage: KeyValueStorage;
    openCacheStorage: (encryptionKey: string) => CacheStorage;
    discovery: Discovery;
    lifecycle: AppLifecycle;
    notifier: Notifier;
    push: Push;
    /** Android only. */
    foregroundService?: ForegroundService;
    /** iOS only. */
    watchBridge?: WatchBridge;
    /** Resolves with whether the user passed the system's biometric or passcode prompt. */
    authenticateUser: (prompt: UnlockPrompt) => Promise<boolean>;
    photoPicker: PhotoPicker;
    HtmlView: ComponentType<HtmlViewProps>;
    clipboard: { readText: () => Promise<string>; writeText: (text: string) => Promise<unknown> };
    /** Opens an `http` or `https` URL in the browser, and ignores any other. */
    openWebLink: (url: string) => void;
    openSystemSettings: () => void;
    reportError: (error: unknown) => void;
}
