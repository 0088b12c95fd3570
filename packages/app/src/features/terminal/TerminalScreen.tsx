import type { ReactNode } from 'react';
import { TabScreen } from '@/components/TabScreen';
import { terminalStrings } from '@/strings/terminal';

export function TerminalScreen(): ReactNode {
    return <TabScreen title={terminalStrings.title}>{null}</TabScreen>;
}
