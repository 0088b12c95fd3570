export function FakeHtmlView(): null {
    return null;
}
