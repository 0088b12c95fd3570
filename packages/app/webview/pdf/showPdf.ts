import {
    AnnotationEditorType,
    AnnotationMode,
    type PDFDocumentProxy,
    TouchManager,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { sendEvent } from '../bridge';
import { createElement } from '../dom';

const REDRAW_DELAY_MS = 300;
const FIT_WIDTH_SCALE = 'page-width';

/** Passes an external link to the app instead of giving it an `href` that the WebView could follow. */
class AppLinkService extends PDFLinkService {
    override addLinkAttributes(link: HTMLAnchorElement, url: string): void {
        link.title = url;
        link.setAttribute('role', 'link');
        link.addEventListener('click', () => sendEvent({ type: 'openLink', href: url }));
    }
}

function enablePinchZoom(viewer: PDFViewer): void {
    const { container } = viewer;
    new TouchManager({
        container,
        signal: new AbortController().signal,
        onPinching: (origin: number[], previousDistance: number, distance: number) => {
            viewer.updateScale({ origin, scaleFactor: distance / previousDistance, drawingDelay: REDRAW_DELAY_MS });
        },
        onPinchEnd: () => {
            if (container.scrollWidth <= container.clientWidth) {
                viewer.currentScaleValue = FIT_WIDTH_SCALE;
            }
        },
    });
}

/** The viewer draws only the pages near the viewport. It has no scripting manager, so a PDF's scripts never run. */
export function showPdf(pdf: PDFDocumentProxy): void {
    const container = createElement('div', 'container', [createElement('div', 'pdfViewer')]);
    const indicator = createElement('div', 'indicator');
    document.body.replaceChildren(container, indicator);

    const eventBus = new EventBus();
    const linkService = new AppLinkService({ eventBus, ignoreDestinationZoom: true });
    const viewer = new PDFViewer({
        container,
        eventBus,
        linkService,
        annotationMode: AnnotationMode.ENABLE,
        annotationEditorMode: AnnotationEditorType.DISABLE,
        removePageBorders: true,
    });

    function fitWidth(): void {
        viewer.currentScaleValue = FIT_WIDTH_SCALE;
    }

    function updateIndicator(): void {
        indicator.textContent = `${viewer.currentPageNumber} / ${pdf.numPages}`;
    }

    eventBus.on('pagesinit', fitWidth);
    eventBus.on('pagechanging', updateIndicator);
    window.addEventListener('resize', () => viewer.currentScaleValue === FIT_WIDTH_SCALE && fitWidth());
    linkService.setViewer(viewer);
    linkService.setDocument(pdf);
    viewer.setDocument(pdf);
    updateIndicator();
    enablePinchZoom(viewer);
}
