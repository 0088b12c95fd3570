/** The entry point of a development build on a phone. */
import '@/theme/configureTheme';
import '@/platform/installRandomValues';
import { createFakeBilling } from '@sidedesk/fakes/app/createFakeBilling';
import { registerDevMenuItems } from 'expo-dev-client';
import { createNativeServices } from '@/platform/nativeServices';
import { registerApp } from '@/registerApp';

const nativeServices = createNativeServices();
const billing = createFakeBilling(nativeServices.preferenceStorage);

void registerDevMenuItems([
    { name: 'Billing: succeed', callback: () => billing.setOutcome('success') },
    { name: 'Billing: cancel each purchase', callback: () => billing.setOutcome('cancel') },
    { name: 'Billing: fail', callback: () => billing.setOutcome('failure') },
    { name: 'Subscription: cancel', callback: () => void billing.simulateCancel() },
    { name: 'Subscription: lapse', callback: () => void billing.simulateLapse() },
]);

registerApp({ ...nativeServices, billing });
