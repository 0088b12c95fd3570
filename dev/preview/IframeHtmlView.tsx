export function IframeHtmlView(): null {
    return null;
}
