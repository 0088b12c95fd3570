import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { formatDate } from '@/formatting/formatDate';
import { useAccountState, useComputerRecord, useRuntime } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { pairingStrings } from '@/strings/pairing';
import { ComputerList } from './ComputerList';
import { ConnectionBadge } from './ConnectionBadge';
import { useComputerSelection } from './useComputerSelection';

function ComputerRow(): ReactNode {
    const navigation = useNavigation();
    const { name, fingerprint, pairedAt } = useComputerRecord();
    const { isSelected } = useComputerSelection();
    return (
        <ListRow
            icon="desktop-outline"
            title={name}
            subtitle={isSelected ? computerStrings.selected : computerStrings.formatPairedOn(formatDate(pairedAt))}
            accessory={
                <>
                    <ConnectionBadge />
                    <Icon name="chevron-forward" size={18} color="tertiaryText" />
                </>
            }
            onPress={() => navigation.navigate('Computer', { fingerprint })}
        />
    );
}

export function ComputersScreen(): ReactNode {
    const navigation = useNavigation();
    const { computers } = useRuntime();
    const { isEntitled } = useAccountState();
    return (
        <StackScreen title={computerStrings.title} hasConnectionBanner={false}>
            <ScrollContent>
                <ComputerList caption={computerStrings.pairedCaption} row={<ComputerRow />} />
                <Button
                    icon="add"
                    label={pairingStrings.addComputerTitle}
                    onPress={() => navigation.navigate(computers.canPairComputer() ? 'AddComputer' : 'Subscription')}
                />
                {!isEntitled && <Footnote text={computerStrings.freePlanNote} />}
            </ScrollContent>
        </StackScreen>
    );
}
