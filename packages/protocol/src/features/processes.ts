import { z } from 'zod';
import { defineMutation, defineQuery, emptySchema, idSchema, pathSchema, timestampSchema } from '../methodDefinition';

export const MAX_PROCESS_COUNT = 500;

export const processErrorCodes = [
    'dev_server_directory_missing',
    'dev_server_program_missing',
    'dev_server_running_externally',
    'package_json_invalid',
    'package_json_missing',
    'package_json_too_large',
    'process_changed',
    'process_protected',
    'process_signal_denied',
    'process_tool_missing',
] as const;

/** Positive, because `kill` treats zero and negative values as process groups. */
const pidSchema = z.int().positive();

const resourceUsageSchema = z.object({
    /** 100 is one core. */
    cpuPercent: z.number(),
    /** Listening TCP ports, ascending. */
    ports: z.array(z.number()),
});
export type ResourceUsage = z.infer<typeof resourceUsageSchema>;

const processIdentitySchema = z.object({
    pid: pidSchema,
    /** An opaque value that tells this process from a later one with the same PID. */
    startTime: idSchema,
});

const processInfoSchema = processIdentitySchema.extend({
    ...resourceUsageSchema.shape,
    name: z.string(),
    command: z.string(),
    devServerId: z.string().optional(),
    /** The daemon or one of its ancestors, which `proc.stop` refuses. */
    isProtected: z.boolean(),
});
export type ProcessInfo = z.infer<typeof processInfoSchema>;

const stoppedStatusSchema = z.object({
    state: z.literal('stopped'),
    cause: z.enum(['never_started', 'requested', 'exited', 'daemon_stopped']).catch('exited'),
    exitCode: z.number().optional(),
    signal: z.string().optional(),
    stoppedAt: timestampSchema.optional(),
});
export type DevServerStoppedStatus = z.infer<typeof stoppedStatusSchema>;

const devServerSchema = z.object({
    id: z.string(),
    name: z.string(),
    command: z.string(),
    workingDirectory: z.string(),
    status: z.discriminatedUnion('state', [
        z.object({ state: z.literal('running'), pid: pidSchema, startedAt: timestampSchema }),
        stoppedStatusSchema,
    ]),
});
export type DevServer = z.infer<typeof devServerSchema>;

/** A dev server with the usage of its whole process tree. */
const devServerInfoSchema = devServerSchema.extend(resourceUsageSchema.shape);
export type DevServerInfo = z.infer<typeof devServerInfoSchema>;

const processListSchema = z.object({
    devServers: z.array(devServerInfoSchema),
    /** Those of dev servers, then other port holders by port, then the rest by CPU usage. */
    processes: z.array(processInfoSchema),
    isTruncated: z.boolean(),
});
export type ProcessList = z.infer<typeof processListSchema>;

/** Matches part of a name or command, the start of a port, or a whole PID. A dev server also matches by its processes. */
export function searchProcessList(processList: ProcessList, searchText: string): ProcessList {
    const query = searchText.trim().toLowerCase();
    const portQuery = query.replace(/^:/, '');
    const isMatch = ({ name, command, ports }: ProcessInfo | DevServerInfo): boolean =>
        name.toLowerCase().includes(query) ||
        command.toLowerCase().includes(query) ||
        ports.some((port) => String(port).startsWith(portQuery));

    const processes = processList.processes.filter(
        (processInfo) => isMatch(processInfo) || String(processInfo.pid) === query,
    );
    const devServers = processList.devServers.filter(
        (devServer) => isMatch(devServer) || processes.some(({ devServerId }) => devServerId === devServer.id),
    );
    return { ...processList, devServers, processes };
}

const packageScriptSchema = z.object({
    name: z.string(),
    /** The script's value in package.json. */
    body: z.string(),
    /** What runs the script, such as `pnpm run dev`. */
    command: z.string(),
});
export type PackageScript = z.infer<typeof packageScriptSchema>;

const devServerReferenceSchema = z.object({ devServerId: idSchema });

export const processMethods = {
    /** `searchText` applies before the list is truncated to `MAX_PROCESS_COUNT`. */
    'proc.list': defineQuery(z.object({ searchText: z.string().optional() }), processListSchema),
    /** Sends SIGTERM, or SIGKILL if `isForced`, to that one process and waits briefly for its exit. */
    'proc.stop': defineMutation(
        processIdentitySchema.extend({ isForced: z.boolean() }),
        z.object({ hasExited: z.boolean() }),
    ),
    'proc.scripts': defineQuery(
        z.object({ workingDirectory: pathSchema }),
        z.object({ scripts: z.array(packageScriptSchema) }),
    ),
    /** Returns the existing entry when the script is already saved. */
    'proc.devServer.add': defineMutation(
        z.object({ workingDirectory: pathSchema, scriptName: z.string() }),
        devServerReferenceSchema,
    ),
    'proc.devServer.remove': defineMutation(devServerReferenceSchema, emptySchema),
    /** Ends the current run, if there is one, before starting the next. */
    'proc.devServer.restart': defineMutation(devServerReferenceSchema, emptySchema),
    /** `pid` identifies the run that the user saw. */
    'proc.devServer.stop': defineMutation(devServerReferenceSchema.extend({ pid: pidSchema }), emptySchema),
    'proc.devServer.output': defineQuery(devServerReferenceSchema, z.object({ output: z.string() })),
};
