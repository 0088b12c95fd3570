/** The messages between the app and the pages in packages/app/webview. */
import type { SyntaxSpan } from '@sidedesk/protocol';
import { z } from 'zod';

/** From the app to a page. A `fileId` refers to the bytes that earlier `addChunk` commands delivered. */
export type PageCommand =
    | { type: 'addChunk'; fileId: string; chunkIndex: number; base64: string }
    | { type: 'showCode'; text: string; spansByLine: SyntaxSpan[][]; isTail: boolean }
    | { type: 'showMarkdown'; text: string }
    | { type: 'showMedia'; fileId: string; mimeType: string; name: string }
    | { type: 'embedImage'; fileId: string; mimeType: string; href: string }
    | { type: 'highlightBlock'; text: string; language: string; spansByLine: SyntaxSpan[][] };

const pageFailureSchema = z.enum(['damaged_pdf', 'encrypted_pdf', 'damaged_image', 'outdated_web_view', 'too_complex']);
export type PageFailure = z.infer<typeof pageFailureSchema>;

/** From a page to the app. Validated, because a page handles untrusted files. */
export const pageEventSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('failure'), failure: pageFailureSchema }),
    z.object({ type: z.literal('openLink'), href: z.string() }),
    z.object({ type: z.literal('requestImage'), href: z.string() }),
    z.object({ type: z.literal('requestHighlight'), text: z.string(), language: z.string() }),
]);
export type PageEvent = z.infer<typeof pageEventSchema>;
export type ResourceRequest = Extract<PageEvent, { type: 'requestImage' | 'requestHighlight' }>;

/** One load of a page. After a reload the page is empty, and a new object represents it. */
export interface LoadedPage {
    sendCommand: (command: PageCommand) => void;
}
