import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import type { HtmlViewProps } from '@/features/files/htmlView';
import pages from '../../packages/app/webview/generated/pages.json';

/** What react-native-webview injects. It precedes the page's content security policy, which would block it. */
const BRIDGE_SCRIPT = "<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>";
const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function IframeHtmlView({ ref, pageName, label, onMessage }: HtmlViewProps): ReactNode {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const html = useMemo(() => pages[pageName].replace('<head>', `<head>${BRIDGE_SCRIPT}`), [pageName]);
    useImperativeHandle(
        ref,
        () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*') }),
        [],
    );

    useEffect(() => {
        function handleMessage({ source, data }: MessageEvent<string>): void {
            if (source === frameRef.current?.contentWindow) {
                onMessage(data);
            }
        }
        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, [onMessage]);

    return <iframe ref={frameRef} title={label} sandbox="allow-scripts" srcDoc={html} style={FRAME_STYLE} />;
}
