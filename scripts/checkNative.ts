/** Generates the native projects and the Hermes bundles, which needs no native SDK, and checks what they contain. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MDNS_SERVICE_TYPE } from '@sidedesk/protocol';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { runExpo } from './runExpo';

const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'packages/app');

const EXPECTED_TEXTS_BY_FILE: Record<string, string[]> = {
    'ios/Sidedesk/Info.plist': ['NSLocalNetworkUsageDescription', `<string>_${MDNS_SERVICE_TYPE}._tcp</string>`],
    'android/app/src/main/AndroidManifest.xml': [
        'android.permission.CHANGE_WIFI_MULTICAST_STATE',
        'android:usesCleartextTraffic="true"',
    ],
};

function checkNativeProjects(): void {
    runExpo(APP_DIRECTORY, ['prebuild', '--no-install']);
    for (const [relativePath, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_FILE)) {
        const content = readFileSync(join(APP_DIRECTORY, relativePath), 'utf8');
        expectedTexts.forEach((text) => assert.ok(content.includes(text), `${relativePath} lacks ${text}`));
    }
}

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

checkNativeProjects();
checkProductionBundles();
console.log('The native projects and the production bundles are as expected.');
