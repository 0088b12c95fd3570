import { z } from 'zod';
import { type PortListener, type ProcessReader, type ProcessRecord, runSystemTool } from './processReader';

const CPU_TICKS_PER_MS = 10_000;

// Selects by logon session, because reading the owner costs one more CIM call for each process.
const PROCESS_SCRIPT = [
    '[Console]::OutputEncoding = [Text.UTF8Encoding]::new($false);',
    "$filter = 'SessionId = {0} AND ProcessId <> {1}' -f (Get-Process -Id $PID).SessionId, $PID;",
    "$startTime = @{ Name = 'StartTime'; Expression = { [string]$_.CreationDate.ToFileTimeUtc() } };",
    'ConvertTo-Json -Compress -InputObject @(Get-CimInstance Win32_Process -Filter $filter |',
    'Select-Object ProcessId, ParentProcessId, Name, CommandLine, UserModeTime, KernelModeTime, $startTime)',
].join(' ');

const cimProcessesSchema = z.array(
    z.object({
        ProcessId: z.number(),
        ParentProcessId: z.number(),
        Name: z.string(),
        /** Null for an elevated process. */
        CommandLine: z.string().nullable(),
        UserModeTime: z.number(),
        KernelModeTime: z.number(),
        StartTime: z.string().nullable(),
    }),
);

/** Omits pseudo-processes, such as "System Idle Process", which have PID 0 or no start time. */
export function parseCimProcesses(json: string): ProcessRecord[] {
    return cimProcessesSchema.parse(JSON.parse(json)).flatMap((entry) => {
        if (entry.ProcessId === 0 || !entry.StartTime) {
            return [];
        }
        return {
            pid: entry.ProcessId,
            parentPid: entry.ParentProcessId,
            startTime: entry.StartTime,
            cpuTimeMs: (entry.UserModeTime + entry.KernelModeTime) / CPU_TICKS_PER_MS,
            name: entry.Name,
            command: entry.CommandLine ?? entry.Name,
        };
    });
}

/** The state column is localized, so a listener is recognized by its remote port, which is 0. */
export function parseNetstatOutput(output: string): PortListener[] {
    const matches = output.matchAll(/^ *TCP +\S+:(\d+) +\S+:0 .* (\d+)\s*$/gm);
    return [...matches].map(([, port, pid]) => ({ pid: Number(pid), port: Number(port) }));
}

export const windowsProcessReader: ProcessReader = {
    listProcesses: async () =>
        parseCimProcesses(await runSystemTool('powershell.exe', ['-NoProfile', '-Command', PROCESS_SCRIPT])),
    listPortListeners: async () => parseNetstatOutput(await runSystemTool('netstat.exe', ['-ano'])),
    readWorkingDirectory: () => Promise.resolve(undefined),
};
