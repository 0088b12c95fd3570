/** Containers, clouds, code hosts and databases. A call changes them unless it is recognisably a query. */
import type { ParsedArguments, ProgramRule, RiskCollector, RuleTable } from '../programRule';
import { DESTRUCTIVE_VERB_PATTERN, matchVerbs, PUBLISHING_VERB_PATTERN } from './unknownProgram';

const QUERY_VERB_PATTERN = matchVerbs(
    'get list ls describe show view status logs log top diff plan preview validate lint template fmt init synth ' +
        'version info whoami explain search history current dev',
);
const CHANGING_VERB_PATTERN = matchVerbs(
    'add apply cancel close cp create drain edit exec import install merge mv patch put remove replace rerun restart ' +
        'scale set start stop sync uninstall update upgrade',
);
/** The verb is among the first operands; later ones are resource names. */
const MAX_VERB_OPERAND_COUNT = 4;

function inspectRemoteOperation({ operands }: ParsedArguments, collector: RiskCollector): void {
    const operation = operands
        .slice(0, MAX_VERB_OPERAND_COUNT)
        .map(({ value }) => value)
        .join(' ');
    if (!QUERY_VERB_PATTERN.test(operation) || CHANGING_VERB_PATTERN.test(operation)) {
        collector.addReason('changes_infrastructure');
    }
}

const REMOTE_SERVICE_CLIENT: ProgramRule = {
    reason: 'uses_network',
    valueOptions: '-n --namespace --context --profile --region --project -R --repo',
    patterns: {
        destroys_data: DESTRUCTIVE_VERB_PATTERN,
        publishes: matchVerbs('publish push upload'),
        reads_credentials: matchVerbs('secret secrets secretsmanager token password credentials keys decryption'),
    },
    inspectArguments: inspectRemoteOperation,
};

const CODE_HOST_QUERY: ProgramRule = {
    reason: 'read_only',
    options: { runs_program: '-w --web', uses_network: '-R --repo' },
    // A `--jq` filter can print the environment, and a URL can name any host.
    patterns: { reads_credentials: /\benv\b/i, uses_network: /\.\w+\// },
};

const CODE_HOST_RESOURCE: ProgramRule = {
    reason: 'publishes',
    patterns: { destroys_data: DESTRUCTIVE_VERB_PATTERN },
    subcommands: { 'list view status checks diff watch': CODE_HOST_QUERY, 'checkout clone download': 'uses_network' },
};

const CONTAINER_PATTERNS: ProgramRule['patterns'] = {
    destroys_data: matchVerbs('rm rmi remove prune reset'),
    publishes: PUBLISHING_VERB_PATTERN,
    changes_system: matchVerbs('kill stop swarm'),
    reads_credentials: matchVerbs('login secret'),
    runs_inline_code: matchVerbs('run exec'),
};

const COMPOSE: ProgramRule = {
    reason: 'runs_program',
    patterns: { ...CONTAINER_PATTERNS, destroys_data: matchVerbs('rm down') },
};

export const INFRASTRUCTURE_RULES: RuleTable = {
    'docker podman nerdctl': {
        reason: 'runs_program',
        harmlessOptions: '',
        patterns: CONTAINER_PATTERNS,
        subcommands: { 'ps images version info': 'read_only', 'run exec': 'runs_inline_code', compose: COMPOSE },
    },
    'docker-compose podman-compose': COMPOSE,
    'kubectl k oc helm helmfile flux argocd eksctl kops kind minikube istioctl velero nomad consul etcdctl':
        REMOTE_SERVICE_CLIENT,
    'terraform tofu terragrunt pulumi cdk sam serverless sls vagrant virsh': REMOTE_SERVICE_CLIENT,
    'aws gcloud gsutil bq az doctl hcloud s3cmd rclone mc': REMOTE_SERVICE_CLIENT,
    'gh glab': {
        reason: 'changes_infrastructure',
        patterns: REMOTE_SERVICE_CLIENT.patterns,
        subcommands: {
            'pr mr issue repo release run workflow ci label': CODE_HOST_RESOURCE,
            'status search': CODE_HOST_QUERY,
            // A field turns the request into a POST.
            api: {
                reason: 'uses_network',
                options: { changes_infrastructure: '-X -f -F --method --field --raw-field --input' },
            },
        },
    },
    'heroku fly flyctl vercel netlify wrangler firebase supabase railway eas': REMOTE_SERVICE_CLIENT,
    'ansible ansible-playbook salt puppet knife kubeadm pg_restore mongorestore mysqladmin': 'changes_infrastructure',
    'vault sops doppler': 'reads_credentials',
    // Statements come from an argument, a file or standard input, and any of them can change data.
    'psql mysql mariadb sqlite3 duckdb mongo mongosh redis-cli valkey-cli cqlsh sqlcmd clickhouse-client influx': {
        reason: 'runs_inline_code',
        patterns: { destroys_data: /\b(drop|truncate|delete|flush)/i },
    },
};
