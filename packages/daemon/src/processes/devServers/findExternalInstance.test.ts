import { expect, it } from 'vitest';
import { findExternalInstance } from './findExternalInstance';

const PID = 812;

function findInstance(savedCommand, runningCommand, runningDirectory = '/shop') {
    const reader = {
        listProcesses: async () => [{ pid: PID, command: runningCommand }],
        readWorkingDirectory: async () => runningDirectory,
    };
    return findExternalInstance(reader, { command: savedCommand, workingDirectory: '/shop' });
}

it.each([
    ['npm run start', 'npm start'],
    ['PORT=3000 npm run dev', 'npm run dev'],
    ['yarn run dev', 'node /opt/yarn/bin/yarn.js dev'],
    ['python manage.py runserver', '/shop/.venv/bin/python3.13 manage.py runserver'],
])('recognizes "%s" running as "%s"', async (savedCommand, runningCommand) => {
    expect(await findInstance(savedCommand, runningCommand)).toBe(PID);
});

it.each([
    ['npm run dev', 'npm run dev:api'],
    ['node web/index.js', 'node api/index.js'],
    ['node server.js', 'vim server.js'],
])('distinguishes "%s" from "%s"', async (savedCommand, runningCommand) => {
    expect(await findInstance(savedCommand, runningCommand)).toBeUndefined();
});

it('ignores the same command in another directory', async () => {
    expect(await findInstance('npm run dev', 'npm run dev', '/blog')).toBeUndefined();
});
