import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ContentColumn } from './ContentColumn';
import { LIST_PROPS } from './listProps';

/** The virtualized counterpart of `ScrollContent`, for cards and card segments. */
export function CardList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
    return (
        <ContentColumn style={styles.column}>
            <FlashList {...LIST_PROPS} {...props} />
        </ContentColumn>
    );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
