import type { ReactNode } from 'react';
import { ScrollContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { pairingStrings } from '@/strings/pairing';
import { ComputerFinder } from './ComputerFinder';

export function AddComputerScreen(): ReactNode {
    return (
        <StackScreen title={pairingStrings.addComputerTitle} hasConnectionBanner={false}>
            <ScrollContent>
                <ComputerFinder />
            </ScrollContent>
        </StackScreen>
    );
}
