import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so Notifee's own validation runs.
const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: async () => undefined,
};
NativeModules.NotifeeApiModule = nativeModule;
const { AuthorizationStatus, EventType, IOSShowPreviewsSetting } = require('@notifee/react-native');
const { createAndroidForegroundService } = require('./androidNotifications');
const { createNotifeeNotifier } = require('./notifeeNotifier');

const NOTIFICATION = {
    id: 'question-1',
    title: 'Fix <input> & <form>',
    subtitle: 'Studio',
    body: 'Codex is asking.',
    command: 'npm install',
    category: 'allowDenyReply',
    data: { sessionId: 'session-1' },
};
const REPLY_PRESS = { notification: NOTIFICATION, pressAction: { id: 'reply' }, input: 'use yarn' };
const REPLY_RESPONSE = { id: NOTIFICATION.id, data: NOTIFICATION.data, action: 'reply', replyText: 'use yarn' };

async function startNotifier({
    authorizationStatus = AuthorizationStatus.AUTHORIZED,
    showPreviews = IOSShowPreviewsSetting.WHEN_AUTHENTICATED,
    initialNotification = null,
} = {}) {
    Object.assign(nativeModule, {
        getNotificationSettings: async () => ({ authorizationStatus, ios: { showPreviews }, android: {} }),
        getInitialNotification: async () => initialNotification,
        setNotificationCategories: jest.fn(async () => undefined),
        displayNotification: jest.fn(async () => undefined),
    });
    const notifier = createNotifeeNotifier();
    const responses = [];
    notifier.onResponse((response) => responses.push(response));
    await new Promise(setImmediate);
    return { notifier, responses };
}

async function displayNotification(notification, options?) {
    const { notifier } = await startNotifier(options);
    await notifier.displayNotification(notification);
    return nativeModule.displayNotification.mock.lastCall[0];
}

it('displays a notification that has only a title and a body', async () => {
    const notification = { id: 'test', title: 'Title', body: 'Body' };

    expect(await displayNotification(notification)).toMatchObject(notification);
});

it.each([
    [AuthorizationStatus.AUTHORIZED, true],
    [AuthorizationStatus.DENIED, false],
    [AuthorizationStatus.NOT_DETERMINED, false],
])('maps the authorization status %i to %s', async (authorizationStatus, expectedPermission) => {
    const { notifier } = await startNotifier({ authorizationStatus });

    expect(await notifier.hasPermission()).toBe(expectedPermission);
});

it.each([
    ['reports a reply', EventType.ACTION_PRESS, [REPLY_RESPONSE]],
    ['ignores a dismissal', EventType.DISMISSED, []],
])('%s', async (_name, type, expectedResponses) => {
    const { responses } = await startNotifier();

    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: REPLY_PRESS });

    expect(responses).toEqual(expectedResponses);
});

if (Platform.OS === 'ios') {
    it('includes the command while a locked screen hides previews', async () => {
        expect(await displayNotification(NOTIFICATION)).toMatchObject({
            body: 'Codex is asking.\nnpm install',
            ios: { categoryId: 'allowDenyReply' },
        });
    });

    it('omits the command and Allow while a locked screen shows previews', async () => {
        const displayed = await displayNotification(NOTIFICATION, { showPreviews: IOSShowPreviewsSetting.ALWAYS });

        expect(displayed).toMatchObject({ body: 'Codex is asking.', ios: { categoryId: 'denyReply' } });
    });

    it('makes every action unlock the device and open the app', async () => {
        await startNotifier();

        const actions = nativeModule.setNotificationCategories.mock.lastCall[0].flatMap(({ actions }) => actions);

        expect(actions).toMatchObject(Array(6).fill({ authenticationRequired: true, foreground: true }));
    });
} else {
    it('never passes the command to the system', async () => {
        expect(JSON.stringify(await displayNotification(NOTIFICATION))).not.toContain('npm install');
    });

    it('escapes HTML in the topic', async () => {
        expect((await displayNotification(NOTIFICATION)).title).toBe('Fix &lt;input> &amp; &lt;form>');
    });

    it('makes every action open the app', async () => {
        const { android } = await displayNotification(NOTIFICATION);

        expect(android.actions).toMatchObject(Array(3).fill({ pressAction: { launchActivity: 'default' } }));
    });

    it('reports the reply that launched the app', async () => {
        const { responses } = await startNotifier({ initialNotification: REPLY_PRESS });

        expect(responses).toEqual([REPLY_RESPONSE]);
    });

    it('ignores the notification that a launch from Recents repeats', async () => {
        const { responses } = await startNotifier({ initialNotification: { notification: NOTIFICATION } });

        expect(responses).toEqual([]);
    });

    it('starts the foreground service with an ongoing notification', async () => {
        await startNotifier();

        await createAndroidForegroundService().start();

        const [{ android }] = nativeModule.displayNotification.mock.lastCall;
        expect(android).toMatchObject({ asForegroundService: true, ongoing: true });
    });
}
