import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';

/** The virtualized list of a Screen with `hasList`. */
export function ScreenList<Item>(listProps: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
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
