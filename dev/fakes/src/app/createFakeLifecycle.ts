import { EventEmitter } from 'eventemitter3';
import type { AppLifecycle } from '@/services';

export interface FakeLifecycle extends AppLifecycle {
    setForeground(isForeground: boolean): void;
    changeNetwork(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
    const emitter = new EventEmitter<{ foreground: [boolean]; network: [] }>();
    let isInForeground = true;
    return {
        isForeground: () => isInForeground,
        onForegroundChange: (listener) => {
            emitter.on('foreground', listener);
            return () => emitter.off('foreground', listener);
        },
        onNetworkChange: (listener) => {
            emitter.on('network', listener);
            return () => emitter.off('network', listener);
        },
        setForeground: (isForeground) => {
            isInForeground = isForeground;
            emitter.emit('foreground', isForeground);
        },
        changeNetwork: () => emitter.emit('network'),
    };
}
