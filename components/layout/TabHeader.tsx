import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/text/AppText';
import { selectCurrentSite } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';

export function TabHeader({ title }: { title: string }): ReactElement {
  const site = useAppSelector(selectCurrentSite);
  return (
    <Row style={styles.header}>
      <AppText role="heading" size="title" font="bold" maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
      <AppText color="textMuted" numberOfLines={1} style={layoutStyles.shrink}>
        {site.name}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
