const BACKGROUND_COLOR = '#070A0B';

// Metro inlines this variable as the server's address. A build without it has only the free plan.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (serverUrl && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// URL, received "${serverUrl}"`);
}

module.exports = {
    name: 'Sidedesk',
    slug: 'sidedesk',
    scheme: 'sidedesk',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    ios: {
        bundleIdentifier: 'app.sidedesk',
        supportsTablet: true,
        infoPlist: {
            NSLocalNetworkUsageDescription: 'Sidedesk finds your computer on this network and connects to it.',
            NSBonjourServices: ['_sidedesk._tcp'],
        },
    },
    android: {
        package: 'app.sidedesk',
        // A restored backup would hold the encrypted cache without its key.
        allowBackup: false,
        permissions: ['CHANGE_WIFI_MULTICAST_STATE'],
    },
    plugins: [
        // The local connection is `ws://`. Its content is encrypted end to end, without TLS.
        ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
        'expo-secure-store',
        'expo-font',
        ['expo-splash-screen', { backgroundColor: BACKGROUND_COLOR }],
    ],
};
