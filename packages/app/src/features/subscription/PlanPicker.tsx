import { useNavigation } from '@react-navigation/native';
import type { PaidPlan } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { useAccountState } from '@/runtime/runtimeHooks';
import { subscriptionStrings } from '@/strings/subscription';
import { useBillingPlans } from './accountHooks';
import { RetryBanner } from './RetryBanner';

interface PlanPickerProps {
    onPurchase: (plan: PaidPlan) => void;
    isPurchasing: boolean;
    purchaseError: Error | null;
}

export function PlanPicker({ onPurchase, isPurchasing, purchaseError }: PlanPickerProps): ReactNode {
    const navigation = useNavigation();
    const { session } = useAccountState();
    const plans = useBillingPlans();
    const [chosenPlan, setChosenPlan] = useState<PaidPlan>();
    const selectedPlan = chosenPlan ?? plans.data?.[0]?.plan;

    if (!plans.data || !selectedPlan) {
        return plans.isFetching ? (
            <Spinner />
        ) : (
            <RetryBanner error={plans.error} onRetry={() => void plans.refetch()} />
        );
    }
    return (
        <>
            <ListGroup caption={subscriptionStrings.plansCaption}>
                {plans.data.map(({ plan, priceText }) => (
                    <ListRow
                        key={plan}
                        title={subscriptionStrings.planNames[plan]}
                        subtitle={subscriptionStrings.formatPrice(priceText, plan)}
                        isSelected={plan === selectedPlan}
                        isDisabled={isPurchasing}
                        onPress={() => setChosenPlan(plan)}
                    />
                ))}
            </ListGroup>
            <RetryBanner error={purchaseError} onRetry={() => onPurchase(selectedPlan)} />
            {session ? (
                <Button
                    label={subscriptionStrings.subscribe}
                    onPress={() => onPurchase(selectedPlan)}
                    isPending={isPurchasing}
                />
            ) : (
                <Button label={subscriptionStrings.signInToSubscribe} onPress={() => navigation.navigate('SignIn')} />
            )}
            <Footnote text={subscriptionStrings.renewalTerms} />
        </>
    );
}
