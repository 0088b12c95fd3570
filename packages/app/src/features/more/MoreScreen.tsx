import type { ReactNode } from 'react';
import { TabScreen } from '@/components/TabScreen';
import { moreStrings } from '@/strings/more';

export function MoreScreen(): ReactNode {
    return <TabScreen title={moreStrings.title}>{null}</TabScreen>;
}
