import {useRef, useState} from 'react';
import type {ViewToken, VirtualizedList} from 'react-native';
import type {ListItem} from './getListItems';

/** The cost of reaching the end grows with the item count, so a longer list opens at its top. */
const MAX_ITEM_COUNT = 200;

/**
 * The props that open a list at the last of `items` if `isEnabled`. Rows are
 * measured in batches, so reaching the end can take several scrolls.
 */
export function useInitialScrollToEnd(
  items: readonly ListItem[],
  isEnabled: boolean,
) {
  const ref = useRef<VirtualizedList<ListItem>>(null);
  const targetIdRef = useRef(
    isEnabled && items.length <= MAX_ITEM_COUNT ? items.at(-1)?.id : undefined,
  );

  // VirtualizedList reads `onViewableItemsChanged` only when it mounts.
  const [listProps] = useState(() => ({
    ref,
    onContentSizeChange(_width: number, height: number) {
      if (targetIdRef.current !== undefined) {
        ref.current?.scrollToOffset({offset: height, animated: false});
      }
    },
    onViewableItemsChanged({viewableItems}: {viewableItems: ViewToken[]}) {
      if (viewableItems.some(({key}) => key === targetIdRef.current)) {
        targetIdRef.current = undefined;
      }
    },
    onScrollBeginDrag() {
      targetIdRef.current = undefined;
    },
  }));
  return listProps;
}
