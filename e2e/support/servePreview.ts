import { startPreviewServer } from '@sidedesk/harness/previewServer';

export default async function servePreview() {
    const { url, stop } = await startPreviewServer();
    process.env.PREVIEW_URL = url;
    return stop;
}
