import type { SyntaxSpan } from '@sidedesk/protocol';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useComputer, useConnectionStatus } from '@/runtime/runtimeHooks';

/** Code that is still streaming is coloured when it pauses for this long. */
const DEBOUNCE_TIME_MS = 700;
const NO_SPANS: SyntaxSpan[][] = [];

/** The syntax colours of each line of `text`. Empty until the computer has sent them. */
export function useSyntaxSpans(text: string, language: string): SyntaxSpan[][] {
    const { fingerprint, connection } = useComputer();
    const [requestedText, setRequestedText] = useState(text);
    useEffect(() => {
        const timer = setTimeout(() => setRequestedText(text), DEBOUNCE_TIME_MS);
        return () => clearTimeout(timer);
    }, [text]);

    const params = { text: requestedText, language };
    const { data } = useQuery({
        queryKey: [fingerprint, 'code.highlight', params],
        queryFn: async () => ({ ...params, ...(await connection.sendRequest('code.highlight', params)) }),
        enabled: useConnectionStatus() === 'connected' && language !== '',
        placeholderData: keepPreviousData,
        staleTime: 'static',
    });
    return data && text.startsWith(data.text) ? data.spansByLine : NO_SPANS;
}
