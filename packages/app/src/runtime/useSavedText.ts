import { useState } from 'react';
import { z } from 'zod';
import { useComputer } from './runtimeHooks';

/** Like `useState('')`, for typed text that must survive leaving the screen or the app. `cacheKey` must not change. */
export function useSavedText(cacheKey: string): [text: string, setText: (text: string) => void] {
    const { cache } = useComputer();
    const [text, setText] = useState(() => cache.readValue(cacheKey, z.string()) ?? '');

    function saveText(newText: string): void {
        setText(newText);
        cache.writeValue(cacheKey, newText || undefined);
    }

    return [text, saveText];
}
