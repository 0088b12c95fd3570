import { formatAddress } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CodeBox } from '@/components/CodeBox';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionCaption } from '@/components/SectionCaption';
import { StackScreen } from '@/components/StackScreen';
import { TourTarget } from '@/features/tours/TourTarget';
import { formatDate } from '@/formatting/formatDate';
import type { ScreenProps } from '@/navigation/screenTable';
import { ComputerContext, useComputerRecord, useRuntime } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { ConnectionBadge } from './ConnectionBadge';
import { RemoteAccessRow } from './RemoteAccessRow';
import type { ComputerRoutes } from './routes';
import { SharedDirectoryList } from './SharedDirectoryList';
import { UnpairButton } from './UnpairButton';
import { useComputerSelection } from './useComputerSelection';

/** Groups of eight digits, which wrap and are easier to compare. */
function formatFingerprint(fingerprint: string): string {
    return fingerprint.replace(/.{8}(?=.)/g, '$& ');
}

function ComputerDetails(): ReactNode {
    const { name, fingerprint, daemonVersion, addresses, pairedAt } = useComputerRecord();
    const { isSelected, isLocked, selectComputer } = useComputerSelection();
    return (
        <StackScreen title={name}>
            <ScrollContent>
                {isLocked && (
                    <Banner tone="neutral" icon="lock-closed-outline" message={computerStrings.lockedDescription} />
                )}
                {!isSelected && <Button label={computerStrings.select} onPress={selectComputer} />}
                <ListGroup caption={computerStrings.connectionCaption}>
                    <ListRow
                        icon="wifi-outline"
                        title={computerStrings.status}
                        subtitle={addresses[0] && formatAddress(addresses[0])}
                        accessory={<ConnectionBadge />}
                    />
                    <TourTarget hintId="remoteAccess">
                        <RemoteAccessRow />
                    </TourTarget>
                </ListGroup>
                <SharedDirectoryList />
                <ListGroup caption={computerStrings.aboutCaption}>
                    <ListRow
                        icon="information-circle-outline"
                        title={computerStrings.formatVersion(daemonVersion)}
                        subtitle={computerStrings.formatPairedOn(formatDate(pairedAt))}
                    />
                </ListGroup>
                <View>
                    <SectionCaption text={computerStrings.fingerprint} />
                    <CodeBox>{formatFingerprint(fingerprint)}</CodeBox>
                </View>
                <UnpairButton />
            </ScrollContent>
        </StackScreen>
    );
}

export function ComputerScreen({ route }: ScreenProps<ComputerRoutes['Computer']>): ReactNode {
    const { computers } = useRuntime();
    // Kept in state, so that the screen stays drawn while it closes after an unpairing.
    const [computer] = useState(() =>
        computers.listComputers().find(({ fingerprint }) => fingerprint === route.params.fingerprint),
    );
    return (
        <ComputerContext value={computer}>
            <ComputerDetails />
        </ComputerContext>
    );
}
