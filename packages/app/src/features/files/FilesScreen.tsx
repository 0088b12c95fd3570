import type { ReactNode } from 'react';
import { TabScreen } from '@/components/TabScreen';
import { fileStrings } from '@/strings/files';

export function FilesScreen(): ReactNode {
    return <TabScreen title={fileStrings.title}>{null}</TabScreen>;
}
