import { existsSync, type Stats } from 'node:fs';
import { lstat } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { type FilePreview, type FileTextPart, MAX_MEDIA_PREVIEW_BYTES, type MethodParams } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { SharedDirectories } from '../sharing/SharedDirectories';
import { getLanguageForPath } from '../syntax/getLanguageForPath';
import { readFileText } from './readFile';

const MARKDOWN_EXTENSIONS = new Set(['.md', '.markdown']);
const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
    '.avif': 'image/avif',
    '.bmp': 'image/bmp',
    '.gif': 'image/gif',
    '.heic': 'image/heic',
    '.ico': 'image/x-icon',
    '.jpeg': 'image/jpeg',
    '.jpg': 'image/jpeg',
    '.pdf': 'application/pdf',
    '.png': 'image/png',
    '.svg': 'image/svg+xml',
    '.webp': 'image/webp',
};

/** The root of the repository that holds `directory`, or else its outermost shared ancestor. */
function findProjectRoot(sharedDirectories: SharedDirectories, directory: string): string {
    const parentDirectory = dirname(directory);
    const hasSharedParent = parentDirectory !== directory && sharedDirectories.isRealPathShared(parentDirectory);
    return hasSharedParent && !existsSync(join(directory, '.git'))
        ? findProjectRoot(sharedDirectories, parentDirectory)
        : directory;
}

async function readContent(
    { sharedDirectories, highlighter }: DaemonContext,
    realPath: string,
    stats: Stats,
    textPart: FileTextPart,
): Promise<FilePreview['content']> {
    if (stats.isDirectory()) {
        return { kind: 'directory' };
    }
    if (!stats.isFile()) {
        // A real path ends in a symbolic link only when that link could not be resolved.
        return { kind: 'unsupported', reason: stats.isSymbolicLink() ? 'broken_link' : 'special_file' };
    }
    const extension = extname(realPath).toLowerCase();
    const mimeType = MIME_TYPES_BY_EXTENSION[extension];
    if (mimeType && stats.size > 0) {
        return stats.size > MAX_MEDIA_PREVIEW_BYTES
            ? { kind: 'unsupported', reason: 'too_large' }
            : { kind: extension === '.pdf' ? 'pdf' : 'image', mimeType };
    }
    const { text, part } = await readFileText(realPath, textPart);
    if (text.includes('\0')) {
        return { kind: 'unsupported', reason: 'binary' };
    }
    const language = getLanguageForPath(realPath);
    // The log grammar is the slowest, and colours little more than numbers.
    const isTruncatedLog = part !== undefined && language === 'log';
    const isMarkdown = MARKDOWN_EXTENSIONS.has(extension);
    return {
        kind: 'text',
        text,
        part,
        spansByLine: isTruncatedLog ? [] : await highlighter.highlightLines(text, language),
        markdownRootPath: isMarkdown ? findProjectRoot(sharedDirectories, dirname(realPath)) : undefined,
    };
}

export async function previewFile(
    context: DaemonContext,
    { path, textPart = 'head' }: MethodParams<'fs.preview'>,
): Promise<FilePreview> {
    const realPath = context.sharedDirectories.resolveSharedPath(path);
    const stats = await lstat(realPath);
    const content = await readContent(context, realPath, stats, textPart);
    return { realPath, byteCount: stats.size, modifiedAt: stats.mtimeMs, content };
}
