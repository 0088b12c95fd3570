/** Generates the iOS and Android projects of the variant that APP_VARIANT selects, and checks their configuration. */
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MDNS_SERVICE_TYPE } from '@sidedesk/protocol';
import { runExpo } from './runExpo';

const EXPECTED_VARIANT =
    process.env.APP_VARIANT === 'development'
        ? { projectName: 'SidedeskDev', identifier: 'app.sidedesk.dev' }
        : { projectName: 'Sidedesk', identifier: 'app.sidedesk' };

const IOS_USAGE_NAMES = ['Camera', 'FaceID', 'LocalNetwork', 'PhotoLibrary'];
/** The app's own manifest. Gradle adds those of the libraries, less the blocked ones. */
const ANDROID_PERMISSIONS = [
    'CHANGE_WIFI_MULTICAST_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
];

function assertFileIncludes(filePath: string, expectedTexts: string[]): void {
    const content = readFileSync(filePath, 'utf8');
    expectedTexts.forEach((text) => assert.ok(content.includes(text), `${filePath} lacks ${text}`));
}

/** The first group of each match, sorted. */
function listMatches(filePath: string, pattern: RegExp): (string | undefined)[] {
    return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) => match[1]).sort();
}

function checkIosProject(appDirectory: string): void {
    const { projectName, identifier } = EXPECTED_VARIANT;
    const infoPlistPath = join(appDirectory, 'ios', projectName, 'Info.plist');
    assertFileIncludes(infoPlistPath, [`<string>_${MDNS_SERVICE_TYPE}._tcp</string>`]);
    assert.deepEqual(listMatches(infoPlistPath, /<key>NS(\w+)UsageDescription</g), IOS_USAGE_NAMES);
    // A library's default text does not start with the app's name.
    assert.deepEqual(
        listMatches(infoPlistPath, /NS(\w+)UsageDescription<\/key>\s*<string>Sidedesk /g),
        IOS_USAGE_NAMES,
    );

    assertFileIncludes(join(appDirectory, 'ios', `${projectName}.xcodeproj/project.pbxproj`), [
        'SDKROOT = watchos;',
        `PRODUCT_BUNDLE_IDENTIFIER = ${identifier}.watch;`,
        `INFOPLIST_KEY_WKCompanionAppBundleIdentifier = ${identifier};`,
        'SidedeskWatch.app in Embed Watch Content',
        'WatchConnectivity.framework',
    ]);
    assertFileIncludes(join(appDirectory, 'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json'), [
        'watchos',
    ]);
}

function checkAndroidProject(appDirectory: string): void {
    const moduleDirectory = join(appDirectory, 'android/app');
    const manifestPath = join(moduleDirectory, 'src/main/AndroidManifest.xml');
    assertFileIncludes(manifestPath, [
        'android:usesCleartextTraffic="true"',
        '"app.notifee.core.ForegroundService" android:foregroundServiceType="connectedDevice"',
        '"app.notifee.core.NotificationReceiverActivity" android:exported="false"',
        '"android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove"',
    ]);
    const permissionPattern = /"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
    assert.deepEqual(listMatches(manifestPath, permissionPattern), ANDROID_PERMISSIONS);

    assertFileIncludes(join(moduleDirectory, 'build.gradle'), [`applicationId '${EXPECTED_VARIANT.identifier}'`]);
    assertFileIncludes(join(appDirectory, 'android/gradle.properties'), ['@notifee']);
    const iconPath = join(moduleDirectory, 'src/main/res/drawable-xxxhdpi/notification_icon.png');
    assert.ok(existsSync(iconPath), `${iconPath} is missing`);
}

export function checkNativeProjects(appDirectory: string): void {
    runExpo(appDirectory, ['prebuild', '--no-install']);
    checkIosProject(appDirectory);
    checkAndroidProject(appDirectory);
}
