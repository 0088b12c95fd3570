import { type RefObject, useRef } from 'react';
import type { TextInput } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

export interface SoftKeyboard {
    fieldRef: RefObject<TextInput | null>;
    isVisible: boolean;
    showKeyboard: () => void;
    hideKeyboard: () => void;
}

export function useSoftKeyboard(): SoftKeyboard {
    const fieldRef = useRef<TextInput>(null);
    return {
        fieldRef,
        isVisible: useKeyboardState((state) => state.isVisible),
        showKeyboard: () => {
            // Android's back button hides the keyboard and leaves the field focused.
            if (fieldRef.current?.isFocused()) {
                KeyboardController.setFocusTo('current');
            } else {
                fieldRef.current?.focus();
            }
        },
        hideKeyboard: () => fieldRef.current?.blur(),
    };
}
