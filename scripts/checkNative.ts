/** Generates the native projects and the Hermes bundles, which needs no native SDK, and checks what they contain. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { checkNativeProjects } from './checkNativeProjects';
import { checkWatchSources } from './checkWatchSources';
import { runExpo } from './runExpo';

const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'packages/app');

function checkProductionBundles(): void {
    // The Hermes compiler is not published for Linux on Arm.
    const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runExpo(APP_DIRECTORY, ['export', '--platform=ios', '--platform=android', ...bytecodeArguments, '--source-maps']);
    const outputDirectory = join(APP_DIRECTORY, 'dist');
    const mapPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter((path) =>
        path.endsWith('.map'),
    );
    assert.equal(mapPaths.length, 2, 'Expected one source map for iOS and one for Android');
    for (const mapPath of mapPaths) {
        const { sources } = JSON.parse(readFileSync(join(outputDirectory, mapPath), 'utf8')) as { sources: string[] };
        assert.ok(
            sources.some((source) => source.startsWith('/packages/app/src/')),
            `${mapPath} lists no app source`,
        );
        assert.deepEqual(
            sources.filter((source) => source.startsWith('/dev/')),
            [],
            `${mapPath} lists modules from dev/`,
        );
    }
}

checkWatchSources(join(APP_DIRECTORY, 'targets/watch'));
checkNativeProjects(APP_DIRECTORY);
checkProductionBundles();
console.log('The native projects and the production bundles are as expected.');
