import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { tourHints, tourStrings } from '@/strings/tours';
import type { TourTargetEntry } from './tourTargets';
import { useViewFrame } from './useViewFrame';

const CALLOUT_WIDTH = 300;
const WINDOW_MARGIN = 8;
const ARROW_SIZE = 14;

interface TourCalloutProps {
    target: TourTargetEntry;
    onNext: () => void;
    /** Omitted for a screen's last hint. */
    onSkip?: () => void;
}

/** A ring around the target and a card that points at it. The rest of the screen stays usable. */
export function TourCallout({ target, onNext, onSkip }: TourCalloutProps): ReactNode {
    const windowSize = useWindowDimensions();
    const frame = useViewFrame(target.viewRef);
    if (!frame) {
        return null;
    }
    const { x, y, width, height } = frame;
    const centerX = x + width / 2;
    const left = Math.min(
        Math.max(centerX - CALLOUT_WIDTH / 2, WINDOW_MARGIN),
        windowSize.width - CALLOUT_WIDTH - WINDOW_MARGIN,
    );
    const isBelowTarget = y + height / 2 < windowSize.height / 2;

    return (
        <>
            <View testID="tour-ring" style={[styles.ring, { left: x, top: y, width, height }]} />
            <View
                role="alert"
                aria-label={tourStrings.tipLabel}
                aria-live="polite"
                style={[
                    styles.callout,
                    isBelowTarget
                        ? { left, top: y + height + ARROW_SIZE }
                        : { left, top: y - ARROW_SIZE, transform: [{ translateY: '-100%' }] },
                ]}
            >
                <View
                    style={[
                        styles.arrow,
                        isBelowTarget ? styles.upArrow : styles.downArrow,
                        { left: centerX - left - ARROW_SIZE / 2 },
                    ]}
                />
                <AppText>{tourHints[target.hintId]}</AppText>
                <View style={styles.buttons}>
                    {onSkip && <Button variant="link" label={tourStrings.skip} onPress={onSkip} />}
                    <Button label={onSkip ? tourStrings.next : tourStrings.done} onPress={onNext} />
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    ring: {
        position: 'absolute',
        pointerEvents: 'none',
        borderRadius: theme.radii.card,
        outlineStyle: 'solid',
        outlineWidth: 2,
        outlineOffset: 1,
        outlineColor: theme.colors.accent,
    },
    callout: {
        position: 'absolute',
        width: CALLOUT_WIDTH,
        gap: theme.spacing.sm,
        padding: theme.spacing.md,
        borderRadius: theme.radii.card,
        borderWidth: 1,
        borderColor: theme.colors.focusedBorder,
        backgroundColor: theme.colors.cardHeader,
        boxShadow: `0 4px 32px 8px ${theme.colors.background}`,
    },
    arrow: {
        position: 'absolute',
        width: ARROW_SIZE,
        height: ARROW_SIZE,
        borderTopWidth: 1,
        borderLeftWidth: 1,
        borderColor: theme.colors.focusedBorder,
        backgroundColor: theme.colors.cardHeader,
    },
    upArrow: { top: -ARROW_SIZE / 2 - 1, transform: [{ rotate: '45deg' }] },
    downArrow: { bottom: -ARROW_SIZE / 2 - 1, transform: [{ rotate: '225deg' }] },
    buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: theme.spacing.sm },
}));
