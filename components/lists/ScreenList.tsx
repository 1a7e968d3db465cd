import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';

/** The virtualized list of a Screen with `hasList`. It scrolls to the top when `filterKey` changes. */
export function ScreenList<Item>({
  filterKey,
  ...listProps
}: FlatListProps<Item> & { filterKey?: string }): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={12}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.page },
  content: { flexGrow: 1, paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
});
