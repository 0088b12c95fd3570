import type { CiConnection, CiProviderKind } from '@sidedesk/protocol';

/** A connection as it is stored. It holds the token, so it never leaves the daemon. */
export interface ConnectionSettings extends CiConnection {
    /** The provider's web address, without a trailing slash. */
    address: string;
    userName: string | null;
    token: string;
}

/** The arguments of `sidedesk ci add`. */
export interface ConnectionOptions {
    provider: CiProviderKind;
    address?: string;
    name?: string;
    userName?: string;
    projects?: string[];
    isHttpAllowed?: boolean;
}

interface ProviderRules {
    /** Set for a provider that also hosts git repositories. */
    hostedAddress?: string;
    projectPattern: RegExp;
    projectDescription: string;
}

export const PROVIDER_RULES: Record<CiProviderKind, ProviderRules> = {
    github: {
        hostedAddress: 'https://github.com',
        projectPattern: /^[\w.-]+\/[\w.-]+$/,
        projectDescription: 'a repository, such as acme/shop',
    },
    gitlab: {
        hostedAddress: 'https://gitlab.com',
        projectPattern: /^[\w.-]+(?:\/[\w.-]+)+$/,
        projectDescription: 'a project path, such as acme/web/shop',
    },
    jenkins: { projectPattern: /^[^/]+(?:\/[^/]+)*$/, projectDescription: 'a full job name, such as shop/main' },
    teamcity: { projectPattern: /^\w+$/, projectDescription: 'a build configuration ID, such as Shop_Deploy' },
};

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isValidProject(provider: CiProviderKind, project: string): boolean {
    const hasDotSegment = project.split('/').some((segment) => segment === '.' || segment === '..');
    return PROVIDER_RULES[provider].projectPattern.test(project) && !hasDotSegment;
}

/** The messages do not repeat `addressText`, which may contain a password. */
function parseAddress(addressText: string, isHttpAllowed: boolean): string {
    const url = URL.parse(addressText.includes('://') ? addressText : `https://${addressText}`);
    if (!url || !['http:', 'https:'].includes(url.protocol)) {
        throw new Error('--url must be a web address, such as https://ci.example.com.');
    }
    if (url.username || url.password) {
        throw new Error('--url must not contain a user name or token. The token is asked for separately.');
    }
    if (url.protocol === 'http:' && !isHttpAllowed && !LOOPBACK_HOSTNAMES.includes(url.hostname)) {
        throw new Error(`${url.origin} would receive the token unencrypted. Use https://, or add --allow-http.`);
    }
    return url.origin + url.pathname.replace(/\/+$/, '');
}

export function parseConnectionOptions(options: ConnectionOptions): Omit<ConnectionSettings, 'token'> {
    const { provider, userName = null, projects = [], isHttpAllowed = false } = options;
    const { hostedAddress, projectDescription } = PROVIDER_RULES[provider];
    const addressText = options.address ?? hostedAddress;
    if (addressText === undefined) {
        throw new Error('Give the address of your server with --url.');
    }
    const address = parseAddress(addressText, isHttpAllowed);
    if (provider === 'jenkins' && !userName) {
        throw new Error('Give the Jenkins user who owns the API token with --user.');
    }
    const invalidProject = projects.find((project) => !isValidProject(provider, project));
    if (invalidProject !== undefined) {
        throw new Error(`--project must be ${projectDescription}, not "${invalidProject}".`);
    }
    const name = options.name || address.replace(/^https?:\/\//, '');
    return { name, provider, address, userName, projects: [...new Set(projects)] };
}

export function parseToken(tokenText: string): string {
    const token = tokenText.trim();
    if (!/^[!-~]+$/.test(token)) {
        throw new Error('The token is empty, or contains spaces or other characters that a token cannot have.');
    }
    return token;
}
