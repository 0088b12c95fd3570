import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import webViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { NativeHtmlView } from './NativeHtmlView';

// Only the native module is replaced, so the library's own handling of `originWhitelist` runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ shouldStartLoadWithLockIdentifier: jest.fn() }));

function renderView(props = {}) {
    jest.clearAllMocks();
    render(<NativeHtmlView pageName="document" label="Preview" {...props} />);
    return screen.getByLabelText('Preview');
}

function requestNavigation(url) {
    fireEvent(renderView(), 'shouldStartLoadWithRequest', { nativeEvent: { url, lockIdentifier: 1 } });
}

it('lets the bundled page load', () => {
    requestNavigation('about:blank');

    expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(true, 1);
});

it.each(['https://example.com', 'tel:5550100', 'data:text/html,page'])('refuses %s and opens no other app', (url) => {
    requestNavigation(url);

    expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 1);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('reports that the process of the page has exited', () => {
    const onProcessExit = jest.fn();
    const eventName = Platform.select({ ios: 'contentProcessDidTerminate', android: 'renderProcessGone' });

    fireEvent(renderView({ onProcessExit }), eventName, { nativeEvent: {} });

    expect(onProcessExit).toHaveBeenCalledTimes(1);
});
