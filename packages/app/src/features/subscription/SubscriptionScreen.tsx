import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { ScrollContent } from '@/components/ScrollContent';
import { Spinner } from '@/components/Spinner';
import { StackScreen } from '@/components/StackScreen';
import { useRuntime } from '@/runtime/runtimeHooks';
import { subscriptionStrings } from '@/strings/subscription';
import { useEntitlementRefresh } from './accountHooks';
import { PlanCard } from './PlanCard';
import { RetryBanner } from './RetryBanner';
import { SubscriptionOptions } from './SubscriptionOptions';

export function SubscriptionScreen(): ReactNode {
    const hasServer = useRuntime().services.serverUrl !== undefined;
    const refresh = useEntitlementRefresh();
    return (
        <StackScreen
            title={subscriptionStrings.title}
            headerActions={refresh.isFetching && <Spinner />}
            hasConnectionBanner={false}
        >
            <ScrollContent>
                {!refresh.isFetching && <RetryBanner error={refresh.error} onRetry={() => void refresh.refetch()} />}
                <PlanCard />
                {hasServer ? (
                    <SubscriptionOptions />
                ) : (
                    <Banner
                        tone="information"
                        icon="information-circle-outline"
                        title={subscriptionStrings.noServerTitle}
                        message={subscriptionStrings.noServerDescription}
                    />
                )}
            </ScrollContent>
        </StackScreen>
    );
}
