import type { FakeWatchBridge } from '@sidedesk/fakes/app/createFakeWatchBridge';
import { FakeWatch } from '@sidedesk/fakes/app/panel/index';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const overlayStore = createStore(() => ({ isOpen: false }));

export function toggleWatchOverlay(): void {
    overlayStore.setState(({ isOpen }) => ({ isOpen: !isOpen }));
}

/** The app, with the fake watch above it while that is open. */
export function WatchOverlay({ bridge, children }: { bridge: FakeWatchBridge; children: ReactNode }): ReactNode {
    const { isOpen } = useStore(overlayStore);
    return (
        <>
            {children}
            {isOpen && (
                <View style={styles.overlay}>
                    <FakeWatch bridge={bridge} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', top: '15%', right: 0 } });
