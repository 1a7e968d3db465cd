import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/icons/AppIcon';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactElement {
  const colors = useColors();
  return (
    <Row gap={4} style={[styles.badge, icon && styles.largeBadge, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <AppIcon name={icon} size={16} color={tone} />}
      <AppText size="caption" font="medium" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill },
  largeBadge: { paddingHorizontal: 12, paddingVertical: 6 },
});
