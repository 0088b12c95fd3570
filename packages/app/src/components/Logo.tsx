import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { appTheme } from '@/theme/appTheme';

/** A monitor showing a prompt, with a phone at its side. */
export function Logo({ size }: { size: number }): ReactNode {
    const { accent } = appTheme.colors;
    return (
        <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
            <Path
                d="M50 19v-3a6 6 0 0 0-6-6H12a6 6 0 0 0-6 6v22a6 6 0 0 0 6 6h22M17 21l7 6-7 6M20 54h14"
                fill="none"
                stroke={accent}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <Rect x={40} y={25} width={20} height={31} rx={5} fill={accent} />
        </Svg>
    );
}
