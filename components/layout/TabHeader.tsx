import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SiteSwitcher } from '@/components/sheets/SiteSwitcher';
import { AppText } from '@/components/text/AppText';
import { SIZES } from '@/constants/layout';
import { useIsCompact } from '@/hooks/useIsCompact';
import { Row } from './Row';

export function TabHeader({ title }: { title: string }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row style={styles.header}>
      <AppText
        role="heading"
        size={isCompact ? 'heading' : 'title'}
        font="bold"
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        {title}
      </AppText>
      <SiteSwitcher />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', minHeight: SIZES.touchTarget },
  title: { flexShrink: 0 },
});
