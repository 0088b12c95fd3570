import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useComputer, useRuntime } from '@/runtime/runtimeHooks';
import { tourHints } from '@/strings/tours';
import { TourCallout } from './TourCallout';
import type { TourTargetEntry } from './tourTargets';

/** Steps through the hints of the visible targets. It waits while any question is pending, so that it never covers one. */
export function Tour({ targets }: { targets: TourTargetEntry[] }): ReactNode {
    const { preferences } = useRuntime();
    const toursSeen = useStore(preferences.store, (values) => values.toursSeen);
    const hasPendingQuestion = useStore(useComputer().overview, ({ pendingQuestions }) => pendingQuestions.length > 0);
    const unseenTargets = Object.keys(tourHints)
        .filter((hintId) => !toursSeen.includes(hintId))
        .flatMap((hintId) => targets.find((candidate) => candidate.hintId === hintId) ?? []);
    const [target] = unseenTargets;

    function markSeen(seenTargets: TourTargetEntry[]): void {
        void preferences.updateValues({ toursSeen: [...toursSeen, ...seenTargets.map(({ hintId }) => hintId)] });
    }

    if (!target || hasPendingQuestion) {
        return null;
    }
    return (
        <TourCallout
            key={target.hintId}
            target={target}
            onNext={() => markSeen([target])}
            onSkip={unseenTargets.length > 1 ? () => markSeen(unseenTargets) : undefined}
        />
    );
}
