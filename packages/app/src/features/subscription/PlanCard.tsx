import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { formatDate } from '@/formatting/formatDate';
import type { AccountState } from '@/runtime/Account';
import { useAccountState } from '@/runtime/runtimeHooks';
import { subscriptionStrings } from '@/strings/subscription';

function describePlan({ entitlement, isEntitled, willRenew }: AccountState): string {
    if (entitlement.expiresAt === undefined) {
        return subscriptionStrings.freeDescription;
    }
    const date = formatDate(entitlement.expiresAt);
    if (!isEntitled) {
        return subscriptionStrings.formatLapse(date);
    }
    return willRenew ? subscriptionStrings.formatRenewal(date) : subscriptionStrings.formatExpiry(date);
}

export function PlanCard(): ReactNode {
    const state = useAccountState();
    const { entitlement, isEntitled } = state;
    return (
        <Card style={styles.card}>
            <View style={styles.heading}>
                <Logo size={32} />
                <AppText variant="header" role="heading" style={styles.planName}>
                    {subscriptionStrings.planNames[isEntitled ? entitlement.plan : 'free']}
                </AppText>
                {isEntitled && <Badge tone="success" label={subscriptionStrings.active} />}
            </View>
            <AppText color="secondaryText">{describePlan(state)}</AppText>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.spacing.sm, padding: theme.spacing.lg },
    heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
    planName: { flex: 1 },
}));
