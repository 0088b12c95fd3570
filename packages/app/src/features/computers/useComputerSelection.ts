import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useAccountState, useComputer, useRuntime } from '@/runtime/runtimeHooks';

export interface ComputerSelection {
    isSelected: boolean;
    /** Paired, but not covered by the free plan. */
    isLocked: boolean;
    /** Opens Subscription instead when the computer is locked. */
    selectComputer: () => void;
}

export function useComputerSelection(): ComputerSelection {
    const navigation = useNavigation();
    const { computers } = useRuntime();
    const computer = useComputer();
    const isSelected = useStore(computers.store, ({ selectedComputer }) => selectedComputer === computer);
    const isLocked = !useAccountState().isEntitled && !isSelected;

    function selectComputer(): void {
        if (isLocked) {
            navigation.navigate('Subscription');
        } else {
            // The selection changes at once. A failed write only loses it at the next launch.
            computers.selectComputer(computer).catch(() => undefined);
        }
    }

    return { isSelected, isLocked, selectComputer };
}
