/** A string in `children` becomes a text node, never markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
    tagName: Tag,
    className: string,
    children: (Node | string)[] = [],
): HTMLElementTagNameMap[Tag] {
    const element = document.createElement(tagName);
    element.className = className;
    children.forEach((child) => element.append(child));
    return element;
}

/** Calls `listener` once, when `element` comes within two screens of the viewport. */
export function onNearViewport(element: Element, listener: () => void): void {
    const observer = new IntersectionObserver(
        (entries) => {
            if (entries.some((entry) => entry.isIntersecting)) {
                observer.disconnect();
                listener();
            }
        },
        { root: document, rootMargin: '200%' },
    );
    observer.observe(element);
}
