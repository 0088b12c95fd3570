export type SubscriptionRoutes = {
    Subscription: undefined;
    SignIn: undefined;
};
