import { useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { column, height, space } from '../theme';

/**
 * @template Item
 * @typedef {object} FromBottomProps
 * @property {Item[]} items Newest first.
 * @property {(item: Item) => import('react').ReactElement} renderItem
 * @property {string} label
 * @property {import('react').ReactElement | null} top Stands over the oldest item.
 * @property {(near: boolean) => void} onNearTop
 * @property {(atBottom: boolean) => void} onAtBottom
 * @property {(id: string) => void} onSeen The newest item on screen. Keep it the same function.
 * @property {import('react').Ref<{ toBottom(): void }>} ref
 */

const STILL = { minIndexForVisible: 0, autoscrollToTopThreshold: height.touch };
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 3 };

const styles = StyleSheet.create({ content: { ...column, paddingVertical: space.sm } });

/**
 * A list that opens at its end. What is added there comes into view only for someone who is at the end, and what is
 * added at the top moves nothing.
 * @template {{ id: string }} Item
 * @param {FromBottomProps<Item>} props
 */
export function FromBottom({ items, renderItem, label, top, onNearTop, onAtBottom, onSeen, ref }) {
  const list = useRef(/** @type {FlatList<Item> | null} */ (null));
  useImperativeHandle(ref, () => ({
    toBottom: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  // FlatList allows this function no change.
  const [tellSeen] = useState(
    () =>
      (/** @type {{ viewableItems: { key: string }[] }} */ { viewableItems: [newest] }) =>
        newest && onSeen(newest.key),
  );

  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListFooterComponent={top}
      contentContainerStyle={styles.content}
      initialNumToRender={20}
      maintainVisibleContentPosition={STILL}
      keyboardShouldPersistTaps="handled"
      viewabilityConfig={ON_SCREEN}
      onViewableItemsChanged={tellSeen}
      onEndReached={() => onNearTop(true)}
      onContentSizeChange={() => onNearTop(false)}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        onAtBottom(contentOffset.y <= height.touch);
        onNearTop(contentSize.height - contentOffset.y < 2 * layoutMeasurement.height);
      }}
    />
  );
}
