import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonStrings } from '@/strings/common';
import { appTheme, type ColorName } from '@/theme/appTheme';

export function Spinner({ color = 'tertiaryText' }: { color?: ColorName }): ReactNode {
    return <ActivityIndicator color={appTheme.colors[color]} aria-label={commonStrings.loading} />;
}
