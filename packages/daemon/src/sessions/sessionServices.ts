import { AgentCatalog } from '../agents/AgentCatalog';
import type { AgentDefinition } from '../agents/agentDefinition';
import { RegisteredAgents } from '../agents/RegisteredAgents';
import type { DaemonContext } from '../daemonContext';
import { AgentOptionStore } from './AgentOptionStore';
import { ImageStore } from './images/ImageStore';
import { MessageStore } from './MessageStore';
import { QuestionStore } from './QuestionStore';
import { SessionStore } from './SessionStore';

export interface SessionServices extends DaemonContext {
    agentCatalog: AgentCatalog;
    agentOptionStore: AgentOptionStore;
    imageStore: ImageStore;
    sessionStore: SessionStore;
    messageStore: MessageStore;
    questionStore: QuestionStore;
}

export function createSessionServices(context: DaemonContext, agents: AgentDefinition[]): SessionServices {
    const agentCatalog = new AgentCatalog(agents, new RegisteredAgents(context.database), context.loginShell);
    return {
        ...context,
        agentCatalog,
        agentOptionStore: new AgentOptionStore(context, agentCatalog),
        imageStore: new ImageStore(context),
        sessionStore: new SessionStore(context.database, context.connections),
        messageStore: new MessageStore(context.database),
        questionStore: new QuestionStore(context.database),
    };
}
