import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Text, View } from 'react-native';
import type { HtmlViewProps } from '@/features/files/htmlView';

/** Runs no page: it reports that it is ready, and renders each message that it receives as text. */
export function FakeHtmlView({ ref, label, onMessage }: HtmlViewProps): ReactNode {
    const [messages, setMessages] = useState<string[]>([]);
    useImperativeHandle(ref, () => ({ postMessage: (data) => setMessages((previous) => [...previous, data]) }), []);
    const reportReady = useEffectEvent(() => onMessage(JSON.stringify({ type: 'ready' })));
    useEffect(() => reportReady(), []);
    return (
        <View aria-label={label}>
            {messages.map((message, index) => (
                <Text key={index}>{message}</Text>
            ))}
        </View>
    );
}
