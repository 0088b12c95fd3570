/** The images and syntax colours of markdown, which are requested from the app as they approach the viewport. */
import type { SyntaxSpan } from '@sidedesk/protocol';
import { sendEvent } from '../bridge';
import { createElement, onNearViewport } from '../dom';
import { renderCodeLine } from './code';
import { loadImage } from './image';

/** The image that each placeholder has replaced. */
const deferredImages = new WeakMap<Element, HTMLImageElement>();

/** Replaces `image` with a link to it. The link remains for an image on the web or one that fails to load. */
export function deferImage(image: HTMLImageElement): void {
    const href = image.getAttribute('src') ?? '';
    const placeholder = createElement('a', 'image-placeholder', [image.alt || href]);
    placeholder.dataset.href = href;
    if (!image.closest('a[href]')) {
        placeholder.href = href;
    }
    deferredImages.set(placeholder, image);
    image.replaceWith(placeholder);
    onNearViewport(placeholder, () => sendEvent({ type: 'requestImage', href }));
}

export async function embedImage(href: string, file: Blob): Promise<void> {
    const loadedImage = await loadImage(file);
    for (const placeholder of document.querySelectorAll(`[data-href="${CSS.escape(href)}"]`)) {
        const image = deferredImages.get(placeholder);
        if (image && loadedImage) {
            image.src = loadedImage.src;
            placeholder.replaceWith(image);
        }
    }
}

function getBlockLanguage(block: Element): string {
    return block.className.replace('language-', '');
}

export function deferHighlight(block: HTMLElement): void {
    onNearViewport(block, () => {
        sendEvent({ type: 'requestHighlight', text: block.textContent, language: getBlockLanguage(block) });
    });
}

export function highlightBlock(text: string, language: string, spansByLine: SyntaxSpan[][]): void {
    const lines = text.replace(/\n$/, '').split('\n');
    for (const block of document.querySelectorAll('pre > code')) {
        if (getBlockLanguage(block) === language && block.textContent === text) {
            const nodes = lines.flatMap((line, index) => [...renderCodeLine(line, spansByLine[index]), '\n']);
            block.replaceWith(createElement('code', 'highlighted', nodes));
        }
    }
}
