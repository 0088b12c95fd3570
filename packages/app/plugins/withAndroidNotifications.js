const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

/** Overrides two entries of Notifee's own manifest. */
function withNotifeeComponents(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

        function overrideAttribute(tagName, componentName, attributeName, value) {
            const otherComponents = (application[tagName] ?? []).filter(({ $ }) => $['android:name'] !== componentName);
            const attributes = {
                'android:name': componentName,
                [attributeName]: value,
                'tools:replace': attributeName,
            };
            application[tagName] = [...otherComponents, { $: attributes }];
        }

        // Notifee declares a `shortService`, which Android permits for only three minutes.
        overrideAttribute(
            'service',
            'app.notifee.core.ForegroundService',
            'android:foregroundServiceType',
            'connectedDevice',
        );
        // While this activity is exported, any app can report a press of a notification's action.
        overrideAttribute('activity', 'app.notifee.core.NotificationReceiverActivity', 'android:exported', 'false');
        return manifestConfig;
    });
}

function withNotificationIcon(config, { icon }) {
    return withDangerousMod(config, [
        'android',
        async (androidConfig) => {
            const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
            const drawableDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
            await mkdir(drawableDirectory, { recursive: true });
            await copyFile(path.join(projectRoot, icon), path.join(drawableDirectory, 'notification_icon.png'));
            return androidConfig;
        },
    ]);
}

/** `options.icon` is the path of a white PNG of 96 by 96 pixels with a transparent background. */
module.exports = (config, options) => withPlugins(config, [withNotifeeComponents, [withNotificationIcon, options]]);
