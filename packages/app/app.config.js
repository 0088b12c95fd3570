const path = require('node:path');

const BACKGROUND_COLOR = '#070A0B';
const NOTIFEE_MAVEN_REPOSITORY = path.join(require.resolve('@notifee/react-native/package.json'), '../android/libs');

/** The variants have different identifiers, so both can be installed on one device. */
const VARIANTS = {
    production: { name: 'Sidedesk', identifier: 'app.sidedesk', scheme: 'sidedesk' },
    development: { name: 'Sidedesk Dev', identifier: 'app.sidedesk.dev', scheme: 'sidedesk-dev' },
};
const variantName = process.env.APP_VARIANT || 'production';
if (!Object.hasOwn(VARIANTS, variantName)) {
    throw new Error(`APP_VARIANT must be "production" or "development", received "${variantName}"`);
}
const variant = VARIANTS[variantName];

// Metro inlines this variable as the server's address. A build without it has only the free plan.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (serverUrl && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// URL, received "${serverUrl}"`);
}

module.exports = {
    name: variant.name,
    slug: 'sidedesk',
    scheme: variant.scheme,
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: variant.identifier,
        // Signs the watch target.
        appleTeamId: process.env.APPLE_TEAM_ID,
        supportsTablet: true,
        infoPlist: {
            NSLocalNetworkUsageDescription: 'Sidedesk finds your computer on this network and connects to it.',
            NSBonjourServices: ['_sidedesk._tcp'],
        },
    },
    android: {
        package: variant.identifier,
        // A restored backup would hold the encrypted cache without its key.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: BACKGROUND_COLOR,
        },
        permissions: [
            'CHANGE_WIFI_MULTICAST_STATE',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_CONNECTED_DEVICE',
            'POST_NOTIFICATIONS',
        ],
        // The template and the libraries add these. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
        blockedPermissions: [
            'android.permission.ACCESS_NOTIFICATION_POLICY',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.RECEIVE_BOOT_COMPLETED',
            'android.permission.SCHEDULE_EXACT_ALARM',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        [
            'expo-build-properties',
            // The local connection is `ws://`. Its content is encrypted end to end, without TLS.
            { android: { usesCleartextTraffic: true, extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] } },
        ],
        ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
        'expo-secure-store',
        'expo-font',
        'expo-image',
        [
            'expo-image-picker',
            {
                photosPermission: 'Sidedesk sends the photos you choose to the agent on your computer.',
                cameraPermission: 'Sidedesk sends the photo you take to the agent on your computer.',
                microphonePermission: false,
            },
        ],
        [
            'expo-local-authentication',
            { faceIDPermission: 'Sidedesk checks that it is you before it sends an answer from a notification.' },
        ],
        [
            'expo-splash-screen',
            { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
        ],
        ['./plugins/withAndroidNotifications', { icon: './assets/notification-icon.png' }],
        // It adds a build step that uploads source maps, which fails without a Sentry project.
        ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
        '@bacons/apple-targets',
    ],
};
