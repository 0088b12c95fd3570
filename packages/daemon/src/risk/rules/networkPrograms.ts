import type { RuleTable } from '../programRule';
import { inspectCredentialArguments } from './unknownProgram';

export const NETWORK_PROGRAM_RULES: RuleTable = {
    curl: {
        reason: 'uses_network',
        valueOptions: '-H --header -A -X --request -w -m -u',
        writeOptions: '-o --output --output-dir -D --dump-header -c --cookie-jar',
        options: {
            publishes: '-d -F -T --data-binary --data-raw --data-urlencode --form --json --upload-file',
            unresolved: '-K --config',
        },
        patterns: { changes_infrastructure: /(X|--request)[ =]?(POST|PUT|PATCH|DELETE)/i },
        inspectArguments: inspectCredentialArguments,
    },
    wget: {
        reason: 'uses_network',
        writeOptions: '-O --output-document -o --output-file -P --directory-prefix',
        options: {
            publishes: '--post-data --post-file --body-data --body-file --method',
            runs_inline_code: '--use-askpass',
        },
        inspectArguments: inspectCredentialArguments,
    },
    'http https xh': {
        reason: 'uses_network',
        patterns: { changes_infrastructure: /\b(POST|PUT|PATCH|DELETE)\b| \w+:?=[^=]/i },
    },
    'ping dig nslookup host traceroute whois': 'uses_network',
    'ssh scp sftp ftp lftp telnet mosh sshpass ssh-copy-id nc ncat netcat socat': 'changes_infrastructure',
    'ngrok cloudflared mail sendmail': 'publishes',
};
