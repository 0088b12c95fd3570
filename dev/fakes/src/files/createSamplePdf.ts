const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const BAR_HEIGHTS = [120, 180, 150, 260, 310, 370];

function formatStream(content: string): string {
    return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** A title above a bar chart. */
function formatPageContent(title: string): string {
    const bars = BAR_HEIGHTS.map((height, index) => `${72 + index * 78} 280 60 ${height} re f`);
    return formatStream(`BT /F1 28 Tf 72 730 Td (${title}) Tj ET 0.2 0.45 0.8 rg ${bars.join(' ')}`);
}

/** A PDF with one page for each of `pageTitles`. An unused stream of `paddingByteCount` bytes makes it larger. */
export function createSamplePdf(pageTitles: string[], paddingByteCount = 0): Buffer {
    const firstPageId = 5;
    const pageReferences = pageTitles.map((_title, index) => `${firstPageId + 2 * index} 0 R`);
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageTitles.length}
            /MediaBox [0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}] /Resources << /Font << /F1 3 0 R >> >> >>`,
        '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
        formatStream('0'.repeat(paddingByteCount)),
        ...pageTitles.flatMap((title, index) => [
            `<< /Type /Page /Parent 2 0 R /Contents ${firstPageId + 2 * index + 1} 0 R >>`,
            formatPageContent(title),
        ]),
    ];

    let body = '%PDF-1.4\n';
    let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    objects.forEach((object, index) => {
        crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
        body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    });
    const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
    return Buffer.from(body + crossReferences + trailer, 'latin1');
}
