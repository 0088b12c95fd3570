import { toByteArray } from 'base64-js';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With this module loaded, PDF.js parses on the page's thread and needs no worker file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** Supplies the character maps, fonts and image decoders that PDF.js would otherwise fetch. */
class BundledDataFactory {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        const base64 = PDF_DATA_FILES[filename];
        if (!base64) {
            throw new Error(`filename "${filename}" is not a bundled PDF.js data file`);
        }
        return toByteArray(base64);
    }
}

/** Rejects unless the document and its first page can be parsed. */
export async function loadPdf(file: Blob): Promise<PDFDocumentProxy> {
    const pdf = await getDocument({ data: await file.arrayBuffer(), BinaryDataFactory: BundledDataFactory }).promise;
    await pdf.getPage(1);
    return pdf;
}
