import { type ReactNode, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppTextInput } from '@/components/AppTextInput';
import { terminalStrings } from '@/strings/terminal';
import { type KeyboardEdit, KeyboardEditReader } from './KeyboardEditReader';

/** Each key reports the field's whole text, so a longer paste would slow down typing if it stayed there. */
const MAX_RETAINED_PASTE_LENGTH = 4096;

interface KeyboardFieldProps {
    ref: Ref<TextInput>;
    onEdit: (edit: KeyboardEdit) => void;
}

/**
 * The invisible field that the soft keyboard types into. Setting its text would race with the keyboard and could send
 * a line twice, so it is replaced by an empty field when it loses the focus.
 */
export function KeyboardField({ ref, onEdit }: KeyboardFieldProps): ReactNode {
    const [{ key, reader }, setField] = useState(() => ({ key: 0, reader: new KeyboardEditReader() }));
    const replaceField = (): void => setField({ key: key + 1, reader: new KeyboardEditReader() });

    function handleChange(text: string): void {
        const edit = reader.readChange(text);
        onEdit(edit);
        if (edit.type === 'paste' && edit.text.length > MAX_RETAINED_PASTE_LENGTH) {
            replaceField();
        }
    }

    return (
        <AppTextInput
            key={key}
            ref={ref}
            aria-label={terminalStrings.inputLabel}
            multiline
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            importantForAutofill="no"
            disableFullscreenUI
            caretHidden
            onChangeText={handleChange}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && onEdit(reader.readBackspace())}
            onBlur={replaceField}
            style={styles.field}
        />
    );
}

const styles = StyleSheet.create({
    // Not `pointerEvents: 'none'`: on iOS that disables user interaction, which a field needs to take the focus.
    field: { position: 'absolute', width: '100%', height: 1, opacity: 0 },
});
