import { sendEvent } from '../bridge';
import { createElement } from '../dom';

const DOUBLE_TAP_SCALE = 3;

/** Not an object URL: an SVG behind one would share the page's origin. */
function readDataUrl(file: Blob): Promise<string> {
    return new Promise((resolve) => {
        const reader = new FileReader();
        reader.onloadend = () => resolve(reader.result as string);
        reader.readAsDataURL(file);
    });
}

/** Resolves with undefined if `file` cannot be decoded. In an `img`, an SVG runs no script and loads nothing. */
export async function loadImage(file: Blob): Promise<HTMLImageElement | undefined> {
    const image = new Image();
    image.src = await readDataUrl(file);
    return new Promise((resolve) => {
        image.onload = () => resolve(image);
        image.onerror = () => resolve(undefined);
    });
}

/** Keeps the tapped point under the finger. */
function toggleZoom(image: HTMLImageElement, { offsetX, offsetY, clientX, clientY }: MouseEvent): void {
    const zoomedWidth = image.width * DOUBLE_TAP_SCALE;
    image.style.width = image.classList.toggle('zoomed') ? `${zoomedWidth}px` : '';
    window.scrollTo(
        image.offsetLeft + offsetX * DOUBLE_TAP_SCALE - clientX,
        image.offsetTop + offsetY * DOUBLE_TAP_SCALE - clientY,
    );
}

/** The WebView itself handles pinching. */
export async function showImage(file: Blob, name: string): Promise<void> {
    const image = await loadImage(file);
    if (!image) {
        sendEvent({ type: 'failure', failure: 'damaged_image' });
        return;
    }
    image.alt = name;
    image.addEventListener('dblclick', (event) => toggleZoom(image, event));
    document.body.replaceChildren(createElement('main', 'image', [image]));
    if (file.type !== 'image/svg+xml') {
        document.body.append(createElement('div', 'indicator', [`${image.naturalWidth} × ${image.naturalHeight}`]));
    }
}
