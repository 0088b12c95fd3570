import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { subscriptionStrings } from '@/strings/subscription';
import { useAccountMutation } from './accountHooks';
import { RetryBanner } from './RetryBanner';

/** The actions of a signed-in account. */
export function AccountSection({ email }: { email: string }): ReactNode {
    const [openSheet, setOpenSheet] = useState<'signOut' | 'delete'>();
    const restoration = useAccountMutation((account) => account.restorePurchases());
    const signOut = useAccountMutation((account) => account.signOut());
    const deletion = useAccountMutation((account) => account.deleteAccount());

    return (
        <>
            <RetryBanner error={restoration.error} onRetry={restoration.mutate} />
            {restoration.data?.active && (
                <Banner tone="success" icon="checkmark-circle-outline" message={subscriptionStrings.restored} />
            )}
            <ListGroup caption={subscriptionStrings.accountCaption}>
                <ListRow icon="person-outline" title={email} subtitle={subscriptionStrings.signedIn} />
                <ListRow
                    icon="refresh-outline"
                    title={subscriptionStrings.restore}
                    accessory={restoration.isPending && <Spinner />}
                    isDisabled={restoration.isPending}
                    onPress={restoration.mutate}
                />
                <ListRow
                    icon="log-out-outline"
                    title={subscriptionStrings.signOut}
                    onPress={() => setOpenSheet('signOut')}
                />
                <ListRow
                    icon="trash-outline"
                    title={subscriptionStrings.deleteAccount}
                    onPress={() => setOpenSheet('delete')}
                />
            </ListGroup>
            <ConfirmSheet
                isOpen={openSheet === 'signOut'}
                onClose={() => setOpenSheet(undefined)}
                title={subscriptionStrings.signOutTitle}
                description={subscriptionStrings.signOutDescription}
                action={{ label: subscriptionStrings.signOut, onPress: signOut.mutate, isPending: signOut.isPending }}
            />
            <ConfirmSheet
                isOpen={openSheet === 'delete'}
                onClose={() => setOpenSheet(undefined)}
                title={subscriptionStrings.deleteTitle}
                description={subscriptionStrings.deleteDescription}
                action={{
                    label: subscriptionStrings.confirmDelete,
                    onPress: deletion.mutate,
                    isPending: deletion.isPending,
                }}
                isDestructive
            >
                <RetryBanner error={deletion.error} onRetry={deletion.mutate} />
            </ConfirmSheet>
        </>
    );
}
