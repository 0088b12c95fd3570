import type { ScreenTable } from '@/navigation/screenTable';
import type { SubscriptionRoutes } from './routes';
import { SignInScreen } from './SignInScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export const subscriptionScreens: ScreenTable<SubscriptionRoutes> = {
    Subscription: SubscriptionScreen,
    SignIn: SignInScreen,
};
