import { KEY_SEQUENCES } from '@sidedesk/client/terminal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { terminalStrings } from '@/strings/terminal';
import { KeyButton } from './KeyButton';
import type { SoftKeyboard } from './useSoftKeyboard';
import type { TerminalKeys } from './useTerminalKeys';

const SYMBOLS = ['|', '~', '/', '-'];
const ARROW_ICONS = { left: 'arrow-back', down: 'arrow-down', up: 'arrow-up', right: 'arrow-forward' } as const;
const ARROW_DIRECTIONS = ['left', 'down', 'up', 'right'] as const;

interface KeyRowProps {
    keys: TerminalKeys;
    keyboard: SoftKeyboard;
    onPaste: () => void;
    isDisabled: boolean;
}

/** The keys that a soft keyboard lacks. Its two groups are stacked on a phone, and side by side where they fit. */
export function KeyRow({ keys, keyboard, onPaste, isDisabled }: KeyRowProps): ReactNode {
    const { isVisible, showKeyboard, hideKeyboard } = keyboard;
    return (
        <View role="toolbar" aria-disabled={isDisabled} style={[styles.row, isDisabled && styles.disabled]}>
            <View style={styles.group}>
                {(['escape', 'tab', 'shiftTab'] as const).map((name) => (
                    <KeyButton
                        key={name}
                        label={terminalStrings.keys[name]}
                        caption={name === 'shiftTab' ? terminalStrings.shiftTabCaption : undefined}
                        onPress={() => keys.sendText(KEY_SEQUENCES[name])}
                    />
                ))}
                {(['control', 'alt'] as const).map((name) => (
                    <KeyButton
                        key={name}
                        label={terminalStrings.keys[name]}
                        isActive={keys.modifiers[name]}
                        onPress={() => {
                            keys.toggleModifier(name);
                            showKeyboard();
                        }}
                    />
                ))}
                <KeyButton label={terminalStrings.paste} onPress={onPaste} />
                {isVisible ? (
                    <KeyButton label={terminalStrings.hideKeyboard} icon="chevron-down" onPress={hideKeyboard} />
                ) : (
                    <KeyButton label={terminalStrings.showKeyboard} icon="keypad-outline" onPress={showKeyboard} />
                )}
            </View>
            <View style={styles.group}>
                {SYMBOLS.map((symbol) => (
                    <KeyButton key={symbol} label={symbol} onPress={() => keys.sendText(symbol)} />
                ))}
                {ARROW_DIRECTIONS.map((direction) => (
                    <KeyButton
                        key={direction}
                        label={terminalStrings.arrows[direction]}
                        icon={ARROW_ICONS[direction]}
                        isRepeatable
                        onPress={() => keys.sendArrow(direction)}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: theme.spacing.xs,
        borderTopWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.bar,
    },
    group: {
        flexDirection: 'row',
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: (SYMBOLS.length + ARROW_DIRECTIONS.length) * theme.touchTargetSize,
    },
    disabled: { opacity: theme.opacity.disabled, pointerEvents: 'none' },
}));
