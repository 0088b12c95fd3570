export { FakeNotificationTray } from './FakeNotificationTray';
export { FakeWatch } from './FakeWatch';
