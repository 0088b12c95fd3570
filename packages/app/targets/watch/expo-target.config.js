/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (appConfig) => ({
    type: 'watch',
    name: 'SidedeskWatch',
    displayName: appConfig.name,
    // The leading dot appends this to the bundle identifier of the app's variant.
    bundleIdentifier: '.watch',
    deploymentTarget: '10.0',
    icon: '../../assets/watch-icon.png',
    frameworks: ['SwiftUI', 'WatchConnectivity', 'WatchKit'],
});
