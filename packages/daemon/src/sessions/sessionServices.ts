import type { AgentCatalog } from '../agents/AgentCatalog';
import type { DaemonContext } from '../daemonContext';
import type { MessageStore } from './MessageStore';
import type { QuestionStore } from './QuestionStore';
import type { SessionStore } from './SessionStore';

export interface SessionServices extends DaemonContext {
    agentCatalog: AgentCatalog;
    sessionStore: SessionStore;
    messageStore: MessageStore;
    questionStore: QuestionStore;
}
