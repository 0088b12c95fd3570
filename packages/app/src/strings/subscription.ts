import type { Entitlement, PaidPlan } from '@sidedesk/protocol';

export const subscriptionStrings = {
    title: 'Subscription',
    planNames: { free: 'Free plan', monthly: 'Monthly plan', yearly: 'Yearly plan' } satisfies Record<
        Entitlement['plan'],
        string
    >,
    active: 'Active',
    freeDescription: 'Every feature, for one computer on your own network.',
    formatRenewal: (date: string): string => `Renews on ${date}.`,
    formatExpiry: (date: string): string => `Active until ${date}.`,
    formatLapse: (date: string): string =>
        `Your subscription ended on ${date}. The computer you used last still works on your own network.`,
    benefitsCaption: 'A subscription adds',
    includedCaption: 'Included',
    remoteBenefit: 'Any network',
    remoteBenefitDescription: 'Reach your computer from anywhere, encrypted end to end',
    computersBenefit: 'All your computers',
    computersBenefitDescription: 'Pair more than one and switch between them',
    plansCaption: 'Choose a plan',
    formatPrice: (priceText: string, plan: PaidPlan): string =>
        `${priceText} a ${plan === 'monthly' ? 'month' : 'year'}`,
    subscribe: 'Subscribe',
    signInToSubscribe: 'Sign in to subscribe',
    renewalTerms: 'Renews automatically until you cancel it in your app store.',
    restore: 'Restore purchases',
    restored: 'Your subscription is restored.',
    noServerTitle: 'Subscriptions are not available',
    noServerDescription: 'This build of Sidedesk has no server address. The free plan works as usual.',
    accountCaption: 'Account',
    signedIn: 'Signed in',
    signIn: 'Sign in',
    signInHint: 'Already subscribed? Sign in to restore your plan',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutDescription: 'This device returns to the free plan until you sign in again. Your pairings stay.',
    deleteAccount: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteDescription:
        'Your email address and plan are erased from the server. Your pairings stay. This does not stop payments: cancel the subscription in your app store.',
    confirmDelete: 'Delete',
};

export const signInStrings = {
    title: 'Sign in',
    emailHeading: 'Your email',
    emailDescription:
        'An account links your subscription to your devices. We email you a code, so there is no password.',
    emailLabel: 'Email',
    emailPlaceholder: 'you@example.com',
    emailInvalid: 'Enter an email address, such as you@example.com.',
    sendCode: 'Send code',
    codeHeading: 'Check your email',
    formatCodeDescription: (email: string): string => `Type the six digits we sent to ${email}.`,
    codeLabel: 'Sign-in code',
    resendCode: 'Send a new code',
    codeResent: 'We sent a new code. Earlier ones no longer work.',
    changeEmail: 'Use another email',
};

export const accountErrorStrings = {
    billing_unavailable: 'The store is not available right now. Your plan has not changed.',
    invalid_receipt: 'That purchase could not be verified.',
    invalid_request: 'The server did not understand this app. Update it and try again.',
    mail_failed: 'The email could not be sent. Check the address and try again.',
    nothing_to_restore: 'This store account has no active subscription.',
    receipt_in_use: 'That subscription belongs to another Sidedesk account. Sign in with the email you bought it with.',
    server_timeout: 'The Sidedesk server is taking too long.',
    server_unreachable: 'Could not reach the Sidedesk server. Check your connection.',
    sign_in_code_expired: 'That code no longer works. Ask for a new one.',
    sign_in_limit_reached: 'Too many sign-in attempts. Try again later.',
    signed_out: 'You were signed out. Sign in again.',
    subscription_required: 'This needs a subscription.',
    wrong_sign_in_code: 'Wrong code. Use the one in the newest email.',
};
