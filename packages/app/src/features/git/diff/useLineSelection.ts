import { useCallback, useState } from 'react';

const NO_INDEXES: ReadonlySet<number> = new Set();

export interface LineSelection {
    selectedIndexes: ReadonlySet<number>;
    /** True when lines were selected in an earlier version of the diff. */
    isOutdated: boolean;
    /** Selects all of `changeIndexes`, or deselects them if all are selected. */
    toggleLines: (changeIndexes: number[]) => void;
    clearSelection: () => void;
}

/** A change index means nothing in another diff, so a selection lasts only while `diffId` stays the same. */
export function useLineSelection(diffId: string): LineSelection {
    const [selection, setSelection] = useState({ diffId, indexes: NO_INDEXES });

    const toggleLines = useCallback(
        (changeIndexes: number[]) =>
            setSelection((previous) => {
                const indexes = new Set(previous.diffId === diffId ? previous.indexes : []);
                const areAllSelected = changeIndexes.every((index) => indexes.has(index));
                changeIndexes.forEach((index) => (areAllSelected ? indexes.delete(index) : indexes.add(index)));
                return { diffId, indexes };
            }),
        [diffId],
    );

    return {
        selectedIndexes: selection.diffId === diffId ? selection.indexes : NO_INDEXES,
        isOutdated: selection.diffId !== diffId && selection.indexes.size > 0,
        toggleLines,
        clearSelection: () => setSelection({ diffId, indexes: NO_INDEXES }),
    };
}
