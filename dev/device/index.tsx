/** The entry point of a development build on a phone. */
import '@/theme/configureTheme';
import '@/platform/installRandomValues';
import { createFakeBilling } from '@sidedesk/fakes/app/createFakeBilling';
import { createFakePush } from '@sidedesk/fakes/app/createFakePush';
import { createFakeWatchBridge } from '@sidedesk/fakes/app/createFakeWatchBridge';
import { registerDevMenuItems } from 'expo-dev-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { createNativeServices } from '@/platform/nativeServices';
import { registerApp } from '@/registerApp';
import { toggleWatchOverlay, WatchOverlay } from './WatchOverlay';

const nativeServices = createNativeServices();
const billing = createFakeBilling(nativeServices.preferenceStorage);
const push = createFakePush(nativeServices);
const watchBridge = createFakeWatchBridge(nativeServices.watchBridge);

function Layout({ children }: PropsWithChildren): ReactNode {
    return <WatchOverlay bridge={watchBridge}>{children}</WatchOverlay>;
}

void registerDevMenuItems([
    { name: 'Watch: show or hide', callback: toggleWatchOverlay },
    { name: 'Push: deliver queued', callback: () => void push.deliverPushes(nativeServices.serverUrl ?? '') },
    { name: 'Billing: succeed', callback: () => billing.setOutcome('success') },
    { name: 'Billing: cancel each purchase', callback: () => billing.setOutcome('cancel') },
    { name: 'Billing: fail', callback: () => billing.setOutcome('failure') },
    { name: 'Subscription: cancel', callback: () => void billing.simulateCancel() },
    { name: 'Subscription: lapse', callback: () => void billing.simulateLapse() },
]);

registerApp({ ...nativeServices, billing, push, watchBridge }, Layout);
