import { isCredentialPath } from '../pathRisk';
import type { ParsedArguments, ProgramRule, RiskCollector } from '../programRule';

/** Matches one of `verbs` as an argument, or as a part of one such as `db:drop`, `delete-bucket` or `--purge`. */
export function matchVerbs(verbs: string): RegExp {
    return new RegExp(`(^|[ :_-])(${verbs.replaceAll(' ', '|')})(all)?($|[ :=_-])`, 'i');
}

export function inspectCredentialArguments({ words }: ParsedArguments, collector: RiskCollector): void {
    if (words.some(({ value }) => isCredentialPath(value.split(/[=@]/).at(-1) ?? ''))) {
        collector.addReason('reads_credentials');
    }
}

export const DESTRUCTIVE_VERB_PATTERN = matchVerbs(
    'rm rmi del delete destroy drop dropdb erase flush flushdb forget fresh nuke prune purge reset rollback ' +
        'abandon discard downgrade revert revoke teardown terminate truncate wipe',
);
export const PUBLISHING_VERB_PATTERN = matchVerbs('deploy promote publish push submit unpublish upload yank');

/** Command-line tools name their subcommands and tasks alike, so the verb says much even for an unknown program. */
export const UNKNOWN_PROGRAM_RULE: ProgramRule = {
    reason: 'runs_program',
    writeOptions: '--output --out --out-dir --outdir --outfile --write',
    patterns: {
        changes_system: matchVerbs('kill shutdown stop'),
        destroys_data: DESTRUCTIVE_VERB_PATTERN,
        publishes: PUBLISHING_VERB_PATTERN,
        runs_inline_code: /(^| )((ba|z|da)?sh -\w*c|python3? -c|(node|perl|ruby) -e|(--)?eval)( |$)/,
    },
    inspectArguments: inspectCredentialArguments,
};
