import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { appTheme } from '@/theme/appTheme';

const RING_SIZE = 112;
const RING_WIDTH = 10;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

interface CrownConfirmationProps {
    summary: string;
    /** From 0 to 1. */
    progress: number;
    onConfirm: () => void;
}

export function CrownConfirmation({ summary, progress, onConfirm }: CrownConfirmationProps): ReactNode {
    const isFull = progress >= 1;
    return (
        <>
            <AppText variant="code" numberOfLines={1} isCentered>
                {summary}
            </AppText>
            <View
                role="progressbar"
                aria-label="Crown turn"
                aria-valuenow={Math.floor(progress * 100)}
                style={styles.ring}
            >
                <Svg width={RING_SIZE} height={RING_SIZE} style={styles.circles}>
                    <Circle {...CIRCLE_PROPS} stroke={appTheme.colors.cardHeader} />
                    <Circle
                        {...CIRCLE_PROPS}
                        stroke={appTheme.colors.accent}
                        strokeLinecap="round"
                        strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]}
                    />
                </Svg>
                <AppText variant="caption" color={isFull ? 'accent' : 'secondaryText'} isCentered>
                    {isFull ? 'Ready' : 'Turn the\ncrown'}
                </AppText>
            </View>
            <Button label="Confirm" isDisabled={!isFull} onPress={onConfirm} />
        </>
    );
}

const styles = StyleSheet.create({
    ring: { width: RING_SIZE, height: RING_SIZE, alignSelf: 'center', justifyContent: 'center' },
    circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
