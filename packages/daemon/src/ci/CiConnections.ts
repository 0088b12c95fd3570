import { type CiConnection, type CiProjectReference, getErrorMessage, ProtocolError } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { CiProvider } from './ciProvider';
import {
    type ConnectionOptions,
    type ConnectionSettings,
    parseConnectionOptions,
    parseToken,
    PROVIDER_RULES,
} from './connectionSettings';
import { ConnectionStore } from './ConnectionStore';
import { GitHubProvider } from './github/GitHubProvider';
import { GitLabProvider } from './gitlab/GitLabProvider';
import { JenkinsProvider } from './jenkins/JenkinsProvider';
import { findRemoteProject, listRemoteUrls } from './remoteProjects';
import { TeamCityProvider } from './teamcity/TeamCityProvider';

const PROVIDER_CLASSES = {
    github: GitHubProvider,
    gitlab: GitLabProvider,
    jenkins: JenkinsProvider,
    teamcity: TeamCityProvider,
};

/** The configured providers, and the projects that devices may see at each. */
export class CiConnections {
    private readonly store: ConnectionStore;
    /** By connection name. A provider is kept because it holds the rate limit and the ETags. */
    private readonly providers = new Map<string, CiProvider>();
    private remoteUrls?: Promise<string[]>;

    constructor(private readonly context: DaemonContext) {
        this.store = new ConnectionStore(context.database);
        context.sharedDirectories.on('change', () => (this.remoteUrls = undefined));
    }

    listConnections(): Promise<CiConnection[]> {
        this.remoteUrls = undefined;
        return Promise.all(this.store.listSettings().map((settings) => this.describeConnection(settings)));
    }

    /** Stores the connection only after the provider has accepted the token for every project. */
    async addConnection(options: ConnectionOptions, token: string): Promise<CiConnection & { accountName: string }> {
        const settings = { ...parseConnectionOptions(options), token: parseToken(token) };
        const previousSettings = this.store.findSettings(settings.name);
        if (settings.projects.length === 0 && previousSettings?.provider === settings.provider) {
            settings.projects = previousSettings.projects;
        }
        const { hostedAddress, projectDescription } = PROVIDER_RULES[settings.provider];
        if (settings.projects.length === 0 && !hostedAddress) {
            throw new Error(`Choose what to follow with --project: ${projectDescription}.`);
        }

        const provider = this.createProvider(settings);
        const accountName = await provider.getAccountName();
        for (const project of settings.projects) {
            await provider.listPipelines(project, 0).catch((error: unknown) => {
                throw new Error(`Could not read ${project}: ${getErrorMessage(error)}`);
            });
        }
        this.store.saveSettings(settings);
        this.providers.set(settings.name, provider);
        return { ...(await this.describeConnection(settings)), accountName };
    }

    removeConnection(name: string): void {
        if (!this.store.findSettings(name)) {
            throw new Error(`No CI connection is called "${name}". See "sidedesk ci list".`);
        }
        this.store.deleteSettings(name);
        this.providers.delete(name);
    }

    /** Every request from a device goes through this function, because a token can reach more than is shared. */
    async getProvider({ connectionName, project }: CiProjectReference): Promise<CiProvider> {
        const settings = this.store.findSettings(connectionName);
        if (!settings) {
            throw new ProtocolError('not_shared', `connectionName "${connectionName}" is not configured`);
        }
        const provider = this.providers.get(connectionName) ?? this.createProvider(settings);
        this.providers.set(connectionName, provider);
        if (!settings.projects.includes(project) && !(await this.listRemoteProjects(settings)).includes(project)) {
            throw new ProtocolError('not_shared', `project "${project}" is not followed at "${connectionName}"`);
        }
        return provider;
    }

    private createProvider(settings: ConnectionSettings): CiProvider {
        const { limits, getTime } = this.context;
        return new PROVIDER_CLASSES[settings.provider](settings, { timeoutMs: limits.ciRequestTimeoutMs, getTime });
    }

    private async describeConnection(settings: ConnectionSettings): Promise<CiConnection> {
        const projects = new Set([...settings.projects, ...(await this.listRemoteProjects(settings))]);
        return { name: settings.name, provider: settings.provider, projects: [...projects] };
    }

    private async listRemoteProjects(settings: ConnectionSettings): Promise<string[]> {
        if (!PROVIDER_RULES[settings.provider].hostedAddress) {
            return [];
        }
        this.remoteUrls ??= listRemoteUrls(this.context);
        return (await this.remoteUrls).flatMap((remoteUrl) => findRemoteProject(remoteUrl, settings) ?? []).sort();
    }
}
