import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useComputer, useComputerRecord } from '@/runtime/runtimeHooks';
import { computerStrings } from '@/strings/computers';
import { ComputerList } from './ComputerList';
import { ConnectionBadge } from './ConnectionBadge';
import { useComputerSelection } from './useComputerSelection';

function SwitcherRow({ onChoose }: { onChoose: () => void }): ReactNode {
    const { name } = useComputerRecord();
    const questionCount = useStore(useComputer().overview, ({ pendingQuestions }) => pendingQuestions.length);
    const { isSelected, isLocked, selectComputer } = useComputerSelection();
    return (
        <ListRow
            icon="desktop-outline"
            title={name}
            subtitle={questionCount > 0 && !isLocked ? computerStrings.formatQuestionCount(questionCount) : undefined}
            accessory={<ConnectionBadge />}
            isSelected={isSelected}
            onPress={() => {
                onChoose();
                selectComputer();
            }}
        />
    );
}

export function ComputerSwitcher({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
    const navigation = useNavigation();
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={computerStrings.switcherTitle}>
            <ComputerList row={<SwitcherRow onChoose={onClose} />} />
            <Button
                variant="secondary"
                label={computerStrings.manage}
                onPress={() => {
                    onClose();
                    navigation.navigate('Computers');
                }}
            />
        </Sheet>
    );
}
