import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { appTheme } from '@/theme/appTheme';
import type { FakeWatchBridge } from '../createFakeWatchBridge';
import { useFakeWatch } from './useFakeWatch';
import { WatchContent } from './WatchContent';

const DRAG_POINTS_PER_TURN = 160;

/** The screens of packages/app/targets/watch, in React Native. Dragging the crown down turns it. */
export function FakeWatch({ bridge }: { bridge: FakeWatchBridge }): ReactNode {
    const controller = useFakeWatch(bridge);
    const { screen, showScreen, turnCrown } = controller;
    const crownGesture = Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeY }) => turnCrown(changeY / DRAG_POINTS_PER_TURN));

    return (
        <GestureHandlerRootView style={styles.watch}>
            <View testID="watch-screen" style={styles.screen}>
                <View style={styles.header}>
                    {screen.name !== 'list' && (
                        <Pressable
                            role="link"
                            aria-label="All questions"
                            hitSlop={12}
                            onPress={() => showScreen({ name: 'list' })}
                        >
                            <Icon name="chevron-back" color="accent" />
                        </Pressable>
                    )}
                    <AppText variant="control" color="accent">
                        Sidedesk
                    </AppText>
                </View>
                <ScrollView key={screen.name} contentContainerStyle={styles.content}>
                    <WatchContent bridge={bridge} controller={controller} />
                </ScrollView>
            </View>
            <GestureDetector gesture={crownGesture}>
                <View testID="watch-crown" style={styles.crownArea}>
                    <View style={styles.crown} />
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}

const { colors, spacing, touchTargetSize } = appTheme;

const styles = StyleSheet.create({
    watch: { flexDirection: 'row', userSelect: 'none' },
    screen: {
        width: 224,
        height: 268,
        overflow: 'hidden',
        borderRadius: 52,
        borderWidth: 8,
        borderColor: colors.cardHeader,
        backgroundColor: colors.background,
    },
    header: {
        height: 40,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
    },
    content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
    crownArea: { width: touchTargetSize, paddingTop: 56 },
    crown: {
        width: 14,
        height: 52,
        borderTopRightRadius: 6,
        borderBottomRightRadius: 6,
        backgroundColor: colors.tertiaryText,
    },
});
