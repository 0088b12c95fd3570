import { useNavigation } from '@react-navigation/native';
import type { PaidPlan } from '@sidedesk/protocol';
import { type ReactNode, use } from 'react';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RemoteAccessOffer } from '@/features/computers/RemoteAccessOffer';
import { ComputerContext, useAccountState } from '@/runtime/runtimeHooks';
import { subscriptionStrings } from '@/strings/subscription';
import { useAccountMutation } from './accountHooks';
import { AccountSection } from './AccountSection';
import { PlanPicker } from './PlanPicker';

/** What a subscription includes, how to buy one, and the account that it belongs to. */
export function SubscriptionOptions(): ReactNode {
    const navigation = useNavigation();
    const hasComputer = use(ComputerContext) !== undefined;
    const { session, isEntitled } = useAccountState();
    const purchase = useAccountMutation((account, plan: PaidPlan) => account.purchasePlan(plan));

    return (
        <>
            {hasComputer && isEntitled && purchase.data && <RemoteAccessOffer />}
            <ListGroup caption={isEntitled ? subscriptionStrings.includedCaption : subscriptionStrings.benefitsCaption}>
                <ListRow
                    icon="globe-outline"
                    title={subscriptionStrings.remoteBenefit}
                    subtitle={subscriptionStrings.remoteBenefitDescription}
                />
                <ListRow
                    icon="desktop-outline"
                    title={subscriptionStrings.computersBenefit}
                    subtitle={subscriptionStrings.computersBenefitDescription}
                />
            </ListGroup>
            {!isEntitled && (
                <PlanPicker
                    onPurchase={purchase.mutate}
                    isPurchasing={purchase.isPending}
                    purchaseError={purchase.error}
                />
            )}
            {session ? (
                <AccountSection email={session.email} />
            ) : (
                <ListGroup caption={subscriptionStrings.accountCaption}>
                    <ListRow
                        icon="person-outline"
                        title={subscriptionStrings.signIn}
                        subtitle={subscriptionStrings.signInHint}
                        onPress={() => navigation.navigate('SignIn')}
                    />
                </ListGroup>
            )}
        </>
    );
}
