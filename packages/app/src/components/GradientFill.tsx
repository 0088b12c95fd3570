import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { appTheme } from '@/theme/appTheme';

const FILL_STYLE = { position: 'absolute', inset: 0, pointerEvents: 'none' } as const;

/** Fills its parent with a diagonal gradient. */
export function GradientFill({ gradient }: { gradient: keyof typeof appTheme.gradients }): ReactNode {
    return <LinearGradient colors={appTheme.gradients[gradient]} start={[0, 0]} end={[1, 1]} style={FILL_STYLE} />;
}
