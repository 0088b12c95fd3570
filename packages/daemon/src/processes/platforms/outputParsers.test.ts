import { describe, expect, it } from 'vitest';
import { parseSsOutput } from './linuxProcessReader';
import { parseLsofOutput } from './macosProcessReader';
import { parsePsOutput } from './posixProcesses';
import { parseCimProcesses, parseNetstatOutput } from './windowsProcessReader';

describe('ps', () => {
    function formatLine({ state = 'S+', time = '0:00.03', command = 'node' }) {
        return `  812   790   788 ${state}   ${time} Fri Jan  8 09:14:02 2027     ${command}\n`;
    }

    it('reads the columns of a macOS line', () => {
        expect(parsePsOutput(formatLine({ time: '125:03.27', command: 'node café.js --port 3000' }))).toEqual([
            {
                pid: 812,
                parentPid: 790,
                groupId: 788,
                startTime: 'Fri Jan  8 09:14:02 2027',
                cpuTimeMs: 7_503_270,
                name: 'node',
                command: 'node café.js --port 3000',
            },
        ]);
    });

    it('omits a zombie', () => {
        expect(parsePsOutput(formatLine({ state: 'Z+', command: '<defunct>' }))).toEqual([]);
    });

    it.each([
        ['/opt/homebrew/bin/node /Users/ada/shop/server.js', 'node'],
        ['/Applications/Google Chrome.app/Contents/MacOS/Google Chrome --restart', 'Google Chrome'],
        ['/usr/bin/codesign -v /Applications/Notes.app/Contents/MacOS/Notes', 'codesign'],
        ['-zsh', 'zsh'],
        ['postgres: checkpointer', 'postgres'],
    ])('names "%s" %s', (command, expectedName) => {
        expect(parsePsOutput(formatLine({ command }))[0].name).toBe(expectedName);
    });
});

describe('Win32_Process', () => {
    const entry = {
        ProcessId: 9120,
        ParentProcessId: 4312,
        Name: 'node.exe',
        CommandLine: '"C:\\Program Files\\nodejs\\node.exe" server.js',
        UserModeTime: 12_500_000,
        KernelModeTime: 2_500_000,
        StartTime: '134438732420000000',
    };

    it('reads an entry', () => {
        expect(parseCimProcesses(`${JSON.stringify([entry])}\r\n`)).toEqual([
            {
                pid: 9120,
                parentPid: 4312,
                startTime: '134438732420000000',
                cpuTimeMs: 1500,
                name: 'node.exe',
                command: entry.CommandLine,
            },
        ]);
    });

    it('uses the name when the command line is hidden', () => {
        expect(parseCimProcesses(JSON.stringify([{ ...entry, CommandLine: null }]))[0].command).toBe('node.exe');
    });

    it('omits the idle process', () => {
        expect(parseCimProcesses(JSON.stringify([{ ...entry, ProcessId: 0 }]))).toEqual([]);
    });
});

it('reads every known holder of a socket from ss', () => {
    const output = [
        'State  Recv-Q Send-Q Local Address:Port Peer Address:PortProcess',
        'LISTEN 0      4096   127.0.0.53%lo:53        0.0.0.0:*',
        'LISTEN 0      511            [::1]:5173         [::]:*    users:(("node",pid=812,fd=18))',
        'LISTEN 0      2048               *:8000            *:*    users:(("gunicorn",pid=91,fd=5),("gunicorn",pid=90,fd=5))',
    ].join('\n');

    expect(parseSsOutput(output)).toEqual([
        { pid: 812, port: 5173 },
        { pid: 91, port: 8000 },
        { pid: 90, port: 8000 },
    ]);
});

it('reads wildcard, IPv4 and IPv6 listeners from lsof', () => {
    expect(parseLsofOutput('p611\nf9\nn*:7000\nf11\nn127.0.0.1:5000\np812\nf23\nn[::1]:5173\n')).toEqual([
        { pid: 611, port: 7000 },
        { pid: 611, port: 5000 },
        { pid: 812, port: 5173 },
    ]);
});

it('reads only TCP listeners from netstat, in any language', () => {
    const output = [
        '  Proto  Local Address          Foreign Address        State           PID',
        '  TCP    0.0.0.0:3000           0.0.0.0:0              LISTENING       9120',
        '  TCP    127.0.0.1:3000         127.0.0.1:52110        ESTABLISHED     9120',
        '  TCP    [::1]:5173             [::]:0                 IN ASCOLTO      7744',
        '  UDP    0.0.0.0:5353           *:*                                    2208',
        '',
    ].join('\r\n');

    expect(parseNetstatOutput(output)).toEqual([
        { pid: 9120, port: 3000 },
        { pid: 7744, port: 5173 },
    ]);
});
