import { join } from 'node:path';

/** Where Claude Code keeps the user's settings, transcripts and process records. */
export function getClaudeDirectory(environment: NodeJS.ProcessEnv, homeDirectory: string): string {
    return environment.CLAUDE_CONFIG_DIR || join(homeDirectory, '.claude');
}
