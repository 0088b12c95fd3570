import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '@/features/files/htmlView';
import { appTheme } from '@/theme/appTheme';
import pages from '../../webview/generated/pages.json';

/** The library opens any URL outside this list in another app, without asking `onShouldStartLoadWithRequest`. */
const ALL_ORIGINS = ['*'];
/** iOS asks before it loads the bundled page, which has this URL. Android asks only about later navigations. */
const PAGE_URL = 'about:blank';
const VIEW_STYLE = { backgroundColor: appTheme.colors.background };

export function NativeHtmlView({ ref, pageName, label, onMessage, onProcessExit }: HtmlViewProps): ReactNode {
    const webViewRef = useRef<WebView>(null);
    useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);
    return (
        <WebView
            ref={webViewRef}
            accessibilityLabel={label}
            source={{ html: pages[pageName] }}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
            // Without a handler, Android opens a new window's URL in the browser.
            onOpenWindow={() => undefined}
            onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
            onContentProcessDidTerminate={onProcessExit}
            onRenderProcessGone={onProcessExit}
            allowsLinkPreview={false}
            indicatorStyle="white"
            style={VIEW_STYLE}
        />
    );
}
