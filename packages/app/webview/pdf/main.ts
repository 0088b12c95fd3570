/** The page for PDFs. */
import './pdf.css';
import { PasswordException } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { applyTheme } from '../applyTheme';
import { connectToApp, sendEvent, takeFile } from '../bridge';
import { loadPdf } from './loadPdf';
import { showPdf } from './showPdf';

function reportLoadError(error: unknown): void {
    sendEvent({ type: 'failure', failure: error instanceof PasswordException ? 'encrypted_pdf' : 'damaged_pdf' });
}

applyTheme();
// The legacy build of PDF.js has no polyfill for `AbortSignal.any`.
if ('any' in AbortSignal) {
    connectToApp(async (command) => {
        if (command.type === 'showMedia') {
            await loadPdf(takeFile(command.fileId, command.mimeType)).then(showPdf, reportLoadError);
        }
    });
} else {
    sendEvent({ type: 'failure', failure: 'outdated_web_view' });
}
