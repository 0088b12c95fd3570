import type { ReactNode } from 'react';
import { TabScreen } from '@/components/TabScreen';
import { gitStrings } from '@/strings/git';

export function GitScreen(): ReactNode {
    return <TabScreen title={gitStrings.title}>{null}</TabScreen>;
}
