import type { AgentSession } from '@sidedesk/protocol';
import { createContext } from 'react';

/** The parts of the displayed session that never change, so that reading them does not make a row render again. */
export const ChatContext = createContext<Pick<AgentSession, 'agentId' | 'workingDirectory'> | undefined>(undefined);
