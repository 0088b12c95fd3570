import type { TerminalSummary } from '@sidedesk/protocol';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, Pressable, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ToneDot } from '@/components/ToneDot';
import { useComputerRecord, useIsOffline } from '@/runtime/runtimeHooks';
import { sessionStrings } from '@/strings/sessions';
import { terminalStrings } from '@/strings/terminal';
import { getProgramState, getTerminalLabel } from './terminalSummary';

const STATE_TONES = { running: 'success', finished: 'neutral', failed: 'error' } as const;
/** How much of the previous tab stays in view when the selected one is scrolled to. */
const SCROLL_MARGIN = 96;

interface TerminalTabsProps {
    terminals: TerminalSummary[];
    selectedId?: string;
    onSelect: (terminalId: string) => void;
    onClose: (terminal: TerminalSummary) => void;
}

export function TerminalTabs({ terminals, selectedId, onSelect, onClose }: TerminalTabsProps): ReactNode {
    const { homeDirectory } = useComputerRecord();
    const isOffline = useIsOffline();
    const scrollRef = useRef<ScrollView>(null);

    function scrollToTab({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        scrollRef.current?.scrollTo({ x: Math.max(layout.x - SCROLL_MARGIN, 0), animated: false });
    }

    function renderTab(terminal: TerminalSummary): ReactNode {
        const isSelected = terminal.id === selectedId;
        const label = getTerminalLabel(terminal, homeDirectory);
        const state = getProgramState(terminal.exit);
        return (
            <View
                key={terminal.id}
                onLayout={(event) => isSelected && scrollToTab(event)}
                style={[styles.tab, isSelected && styles.selectedTab]}
            >
                <Pressable
                    role="tab"
                    aria-label={`${label}, ${sessionStrings.states[state]}`}
                    aria-selected={isSelected}
                    onPress={() => onSelect(terminal.id)}
                    style={({ pressed }) => [
                        styles.label,
                        isSelected && styles.selectedLabel,
                        pressed && styles.pressed,
                    ]}
                >
                    <ToneDot tone={STATE_TONES[state]} />
                    <AppText
                        variant="control"
                        color={isSelected ? 'primaryText' : 'tertiaryText'}
                        numberOfLines={1}
                        ellipsizeMode="middle"
                        maxFontSizeMultiplier={1.5}
                        style={styles.labelText}
                    >
                        {label}
                    </AppText>
                </Pressable>
                {isSelected && (
                    <IconButton
                        icon="close"
                        label={terminalStrings.formatCloseTab(label)}
                        isDisabled={isOffline}
                        onPress={() => onClose(terminal)}
                    />
                )}
            </View>
        );
    }

    return (
        <View role="tablist" style={styles.bar}>
            <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
                {terminals.map(renderTab)}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: { borderBottomWidth: 1, borderColor: theme.colors.border, backgroundColor: theme.colors.bar },
    tab: {
        flexDirection: 'row',
        borderRightWidth: 1,
        borderRightColor: theme.colors.border,
        borderBottomWidth: 2,
        borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: theme.colors.accent, backgroundColor: theme.colors.cardHeader },
    label: {
        minHeight: theme.touchTargetSize,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingLeft: theme.spacing.lg,
        paddingRight: theme.spacing.lg,
    },
    selectedLabel: { paddingRight: 0 },
    labelText: { maxWidth: 160 },
    pressed: { opacity: theme.opacity.pressed },
}));
