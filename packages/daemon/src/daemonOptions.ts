import type { Logger } from 'pino';
import type { AgentDefinition } from './agents/agentDefinition';
import type { DaemonLimits } from './daemonLimits';
import type { Advertiser } from './transport/mdnsAdvertiser';

export interface DaemonOptions {
    stateDirectory: string;
    homeDirectory: string;
    computerName: string;
    /** Omitted to listen on every interface. */
    host?: string;
    /** 0 selects a free port. */
    port: number;
    /** The environment in which the login shell is started. */
    environment: NodeJS.ProcessEnv;
    agents: AgentDefinition[];
    logger: Logger;
    getTime: () => number;
    /** Omitted when the daemon is not announced on the network. */
    advertiser?: Advertiser;
    limits?: Partial<DaemonLimits>;
}
