import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** The text of a search field once typing has paused. */
export function useDebouncedText(text: string): string {
    const [debouncedText, setDebouncedText] = useState(text);
    useEffect(() => {
        const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [text]);
    return debouncedText;
}
