import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { EmptyState } from './components/EmptyState';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppRuntime } from './runtime/appRuntime';
import { RuntimeContext } from './runtime/runtimeHooks';
import { commonStrings } from './strings/common';
import { FONT_ASSETS } from './theme/fontAssets';
import { appTheme } from './theme/appTheme';

const ROOT_STYLE = { flex: 1, backgroundColor: appTheme.colors.background };

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const loadState = useStore(runtime.computers.store, (state) => state.loadState);
    const canDrawText = areFontsLoaded || fontError !== null;

    return (
        <GestureHandlerRootView style={ROOT_STYLE}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <RuntimeContext value={runtime}>
                        <QueryClientProvider client={runtime.queryClient}>
                            <StatusBar style="light" />
                            {canDrawText && loadState === 'ready' && (
                                <ErrorBoundary onError={runtime.services.reportError}>
                                    <RootNavigator />
                                </ErrorBoundary>
                            )}
                            {canDrawText && loadState === 'failed' && (
                                <EmptyState
                                    icon="lock-closed-outline"
                                    title={commonStrings.storageFailedTitle}
                                    description={commonStrings.storageFailedDescription}
                                    action={{
                                        label: commonStrings.tryAgain,
                                        onPress: () => void runtime.computers.load(),
                                    }}
                                />
                            )}
                        </QueryClientProvider>
                    </RuntimeContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
