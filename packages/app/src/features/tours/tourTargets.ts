import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';
import type { TourHintId } from '@/strings/tours';

export interface TourTargetEntry {
    hintId: TourHintId;
    viewRef: RefObject<View | null>;
}

/** Announces a target that is on a visible screen, and returns a function that withdraws it. */
export const RegisterTourTargetContext = createContext<((entry: TourTargetEntry) => () => void) | undefined>(undefined);
