export function NativeHtmlView(): null {
    return null;
}
