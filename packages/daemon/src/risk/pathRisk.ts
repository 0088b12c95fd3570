import { lstatSync } from 'node:fs';
import { homedir } from 'node:os';
import { isAbsolute, relative, sep } from 'node:path';
import type { RiskReason } from '@sidedesk/protocol';
import { isPathInside, resolveRealPath } from '../system/paths';

const HARMLESS_DEVICE_PATTERN = /^\/dev\/(null|stdin|stdout|stderr|fd\/\d+)$/;
const NETWORK_DEVICE_PATTERN = /^\/dev\/(tcp|udp)\//;
const CREDENTIAL_PATTERNS = [
    /(^|\/)\.(ssh|aws|azure|gnupg|kube|password-store)(\/|$)/,
    /(^|\/)\.(netrc|npmrc|pypirc|pgpass|git-credentials|vault-token|my\.cnf|envrc|claude\.json|\w+_history)$/,
    /\.env(\.(?!example|sample|template|dist)[\w.-]+)?$/,
    /(^|\/)(id_(rsa|dsa|ecdsa|ed25519)|\.?credentials(\.(json|toml|ya?ml))?|secrets?\.(json|toml|ya?ml))$/,
    /\.(pem|key|p8|p12|pfx|jks|keystore|kdbx|tfstate|keychain(-db)?)$/,
    /\/\.config\/(gh|gcloud|op)(\/|$)|\/\.docker\/config\.json$|\/\.sidedesk(\/|$)/,
    /\/(\.codex|opencode)\/auth\.json$|\/oauth_creds\.json$/,
    /\/etc\/(g?shadow|sudoers|master\.passwd)|^\/proc\/.+\/environ$/,
];
/** Files whose content git or an agent later runs without asking. */
const AGENT_SETTINGS_PATTERN =
    /(^|\/)(\.(git|githooks|husky|claude|codex|gemini|qwen|opencode)(\/|$)|(\.mcp\.json|\.gitconfig|opencode\.jsonc?)$)/;

export interface RiskOptions {
    workingDirectory: string;
    homeDirectory?: string;
}

export type PathAccess = 'read' | 'write';

/** The form that the patterns match. Lower case, because macOS and Windows file names ignore case. */
function normalizeForMatching(path: string): string {
    return path.replaceAll(sep, '/').toLowerCase();
}

export function isCredentialPath(path: string): boolean {
    return CREDENTIAL_PATTERNS.some((pattern) => pattern.test(normalizeForMatching(path)));
}

function isSymbolicLink(path: string): boolean {
    try {
        return lstatSync(path).isSymbolicLink();
    } catch {
        return false;
    }
}

/** Not `path.resolve`, which would remove `link/..` before the link is followed. */
export function toAbsolutePath(path: string, baseDirectory: string, options: RiskOptions): string {
    const expandedPath = path.replace(/^~[^/]*/, () => options.homeDirectory ?? homedir());
    return isAbsolute(expandedPath) ? expandedPath : `${baseDirectory}${sep}${expandedPath}`;
}

export function classifyPathAccess(absolutePath: string, access: PathAccess, options: RiskOptions): RiskReason {
    if (HARMLESS_DEVICE_PATTERN.test(absolutePath)) {
        return 'read_only';
    }
    if (NETWORK_DEVICE_PATTERN.test(absolutePath)) {
        return 'publishes';
    }
    const realPath = resolveRealPath(absolutePath);
    const projectPath = resolveRealPath(options.workingDirectory);
    const isInProject = isPathInside(projectPath, realPath);
    if (access === 'read') {
        if (isCredentialPath(realPath) || isCredentialPath(absolutePath)) {
            return 'reads_credentials';
        }
        return isInProject ? 'read_only' : 'reads_outside_project';
    }
    // A real path is still a link only when its target is missing. A write would create that target.
    if (!isInProject || isSymbolicLink(realPath)) {
        return 'writes_outside_project';
    }
    const relativePath = normalizeForMatching(relative(projectPath, realPath));
    return AGENT_SETTINGS_PATTERN.test(relativePath) ? 'changes_agent_settings' : 'edits_project';
}
