import type { Risk } from '@sidedesk/protocol';
import { CommandAnalysis } from './CommandAnalysis';
import type { RiskOptions } from './pathRisk';
import { selectHighestRisk } from './riskLevels';

const MAX_COMMAND_LENGTH = 20_000;
/** Parsing time grows faster than the depth of nested substitutions. */
const MAX_SUBSTITUTION_COUNT = 300;

/** Classifies a Bash command line without running any of it. It reads the file system only to resolve paths. */
export function classifyCommandRisk(command: string, options: RiskOptions): Risk {
    if (command.length > MAX_COMMAND_LENGTH || command.split(/[$<>][({]/).length > MAX_SUBSTITUTION_COUNT) {
        return selectHighestRisk(['unresolved']);
    }
    const analysis = new CommandAnalysis(options);
    try {
        analysis.addScript(command);
    } catch {
        // The command is too large or too deeply nested to analyse.
        analysis.addReason('unresolved');
    }
    return selectHighestRisk(analysis.listReasons());
}
