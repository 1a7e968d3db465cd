import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { FittedText } from '@/components/text/FittedText';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsCompact } from '@/hooks/useIsCompact';
import { Row } from './Row';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, hasBackButton = true, trailing }: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  const isCompact = useIsCompact();
  return (
    <Row>
      {hasBackButton && <RoundButton icon="chevron-left" label="Back" onPress={goBack} />}
      <View style={styles.titles}>
        <FittedText role="heading" size={isCompact ? 'heading' : 'title'} font="bold">
          {title}
        </FittedText>
        {subtitle !== undefined && (
          <AppText size="label" color="textMuted" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  subtitle: { marginTop: -2 },
});
