import type { Entitlement } from '@sidedesk/protocol';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '@/runtime/Account';
import { useAccountState, useRuntime } from '@/runtime/runtimeHooks';
import type { BillingPlan } from './billing';

export function useAccountMutation<Result, Variables = void>(
    runAction: (account: Account, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
    const { account } = useRuntime();
    return useMutation({ mutationFn: (variables: Variables) => runAction(account, variables) });
}

/** Refreshes the entitlement when the screen opens and after a sign-in. It sends nothing while signed out. */
export function useEntitlementRefresh(): UseQueryResult<Entitlement> {
    const { account } = useRuntime();
    const { session } = useAccountState();
    return useQuery({
        queryKey: ['entitlement', session?.email],
        queryFn: () => account.refreshEntitlement(),
        enabled: session !== undefined,
    });
}

export function useBillingPlans(): UseQueryResult<BillingPlan[]> {
    const { billing } = useRuntime().services;
    return useQuery({ queryKey: ['billingPlans'], queryFn: () => billing.getPlans() });
}
