import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton, type LinkButtonProps } from '@/components/buttons/LinkButton';
import { AppIcon } from '@/components/icons/AppIcon';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'close-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: LinkButtonProps;
}

export function Notice({ tone, title, message, icon, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompact();
  return (
    <Row
      gap={isCompact ? SPACING.small : SPACING.gap}
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <AppIcon name={icon ?? TONE_ICONS[tone] ?? 'information-outline'} color={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <AppText font="medium" color={tone} style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText size="label" color={tone}>
            {message}
          </AppText>
        )}
      </View>
      {action && <LinkButton {...action} color={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: 52, paddingHorizontal: 14, borderRadius: RADIUS.card },
  texts: { flex: 1, paddingVertical: 10 },
  title: { fontSize: 15, lineHeight: 20 },
});
