@import 'pdfjs-dist/legacy/web/pdf_viewer.css';
@import '../base.css';

:root {
    color-scheme: dark;
}

.container {
    position: absolute;
    inset: 0;
    overflow: auto;
    /* PDF.js handles pinching, so that it can redraw the pages at the new scale. */
    touch-action: pan-x pan-y;
}
