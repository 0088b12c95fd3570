import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { appTheme, type ColorName } from '@/theme/appTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: screen readers skip it. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps): ReactNode {
    return <Ionicons name={name} size={size} color={appTheme.colors[color]} aria-hidden />;
}
