import type { Risk } from '@sidedesk/protocol';
import type { RequestedAction } from '../agents/agentDriver';
import { classifyCommandRisk } from './classifyCommandRisk';
import { classifyPathAccess, type RiskOptions, toAbsolutePath } from './pathRisk';
import { selectHighestRisk } from './riskLevels';

export function classifyActionRisk(action: RequestedAction, options: RiskOptions): Risk {
    switch (action.type) {
        case 'command':
            return action.shell === 'bash'
                ? classifyCommandRisk(action.command, options)
                : selectHighestRisk(['unresolved']);
        case 'read':
        case 'write': {
            const access = action.type;
            const absolutePaths = action.paths.map((path) => toAbsolutePath(path, options.workingDirectory, options));
            return selectHighestRisk(absolutePaths.map((path) => classifyPathAccess(path, access, options)));
        }
        case 'delete':
            return selectHighestRisk(['destroys_data']);
        case 'fetch':
            return selectHighestRisk(['uses_network']);
        case 'privilege':
            return selectHighestRisk(['raises_privilege']);
        case 'plan':
            return selectHighestRisk(['approves_plan']);
        case 'choice':
            return selectHighestRisk(['asks_question']);
        case 'tool':
            return selectHighestRisk(['runs_program']);
    }
}
