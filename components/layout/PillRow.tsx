import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PILL_HIT_SLOP } from '@/components/buttons/FilterPill';
import { SPACING } from '@/constants/layout';

/** A row of pills that scrolls from edge to edge of the page. */
export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page, marginVertical: -PILL_HIT_SLOP },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingVertical: PILL_HIT_SLOP },
});
