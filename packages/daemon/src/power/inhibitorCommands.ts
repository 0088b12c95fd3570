/** A program that inhibits sleep until its standard input closes, which also happens when the daemon is killed. */
export type InhibitorCommand = [program: string, ...args: string[]];

const REASON = 'A coding agent is working';

/** 2147483649 is `ES_CONTINUOUS | ES_SYSTEM_REQUIRED`. */
const WINDOWS_SCRIPT = [
    `$signature = '[DllImport("kernel32.dll")] public static extern uint SetThreadExecutionState(uint flags);'`,
    '$power = Add-Type -MemberDefinition $signature -Name Power -PassThru -ErrorAction Stop',
    'if ($power::SetThreadExecutionState(2147483649)) { [Console]::In.ReadToEnd() }',
].join('; ');

/** In the order in which they are tried. */
export function listInhibitorCommands(platform: NodeJS.Platform): InhibitorCommand[] {
    switch (platform) {
        case 'darwin':
            return [['caffeinate', '-i', 'cat']];
        case 'win32':
            return [['powershell.exe', '-NoProfile', '-NonInteractive', '-Command', WINDOWS_SCRIPT]];
        default:
            return [
                ['systemd-inhibit', '--what=idle:sleep', '--who=Sidedesk', `--why=${REASON}`, 'cat'],
                ['gnome-session-inhibit', '--inhibit', 'suspend', '--app-id', 'Sidedesk', '--reason', REASON, 'cat'],
                // Outside a local session, polkit denies `sleep` but allows `idle`.
                ['systemd-inhibit', '--what=idle', '--who=Sidedesk', `--why=${REASON}`, 'cat'],
            ];
    }
}
