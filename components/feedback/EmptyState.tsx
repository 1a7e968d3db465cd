import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '@/components/icons/IconCircle';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useIsCompact } from '@/hooks/useIsCompact';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons under the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 88} />
      <AppText role="heading" size="heading" font="bold" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.page,
    paddingVertical: 24,
  },
  title: { marginTop: SPACING.page, marginBottom: 4 },
  buttons: { gap: SPACING.small, minWidth: 196, marginTop: SPACING.page },
});
