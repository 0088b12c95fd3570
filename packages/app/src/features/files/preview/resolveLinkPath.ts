export interface LinkBase {
    documentPath: string;
    /** The directory from which a link that starts with `/` resolves. */
    rootPath: string;
}

const ABSOLUTE_URL_PATTERN = /^([a-z][a-z\d+.-]*:|\/\/)/i;

function decodeLinkPath(encodedPath: string): string {
    try {
        return decodeURIComponent(encodedPath);
    } catch {
        // In a name such as `100%.png`, the percent sign is literal.
        return encodedPath;
    }
}

/** The POSIX or Windows path to which a markdown link refers, or undefined for a URL with a scheme or a host. */
export function resolveLinkPath(href: string, { documentPath, rootPath }: LinkBase): string | undefined {
    if (ABSOLUTE_URL_PATTERN.test(href)) {
        return undefined;
    }
    const separator = documentPath.startsWith('/') ? '/' : '\\';
    const linkPath = decodeLinkPath(href.replace(/[?#].*/, ''));
    const segments = linkPath.startsWith('/') ? rootPath.split(separator) : documentPath.split(separator).slice(0, -1);
    for (const segment of linkPath.split(/[\\/]/)) {
        if (segment === '..' && segments.length > 1) {
            segments.pop();
        } else if (!['', '.', '..'].includes(segment)) {
            segments.push(segment);
        }
    }
    return segments.join(separator) || separator;
}
