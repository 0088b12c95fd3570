import { useFlashListContext } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a list that loses rows. FlashList throws when a layout event arrives for an `index`
 * that it no longer has.
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactNode {
    const list = useFlashListContext();

    function handleLayout(event: LayoutChangeEvent): void {
        if (list?.getRef()?.getLayout(index)) {
            onLayout?.(event);
        }
    }

    return <View {...viewProps} onLayout={handleLayout} />;
}
