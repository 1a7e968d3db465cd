import type { ReactElement, ReactNode } from 'react';
import { type Role, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppIcon } from '@/components/icons/AppIcon';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar, in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** A row with the role "button" ends in a chevron. */
  role?: Extract<Role, 'button' | 'radio' | 'checkbox' | 'switch'>;
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  role = 'button',
  isChecked,
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <AppIcon name={icon} color={isDestructive ? 'error' : 'textMuted'} /> : leading}
      <View style={layoutStyles.fill}>
        <AppText font={leading ? 'medium' : 'regular'} color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText size="label" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText size="label" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {onPress && role === 'button' && <AppIcon name="chevron-right" size={20} color="textMuted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={title}
      accessibilityHint={subtitle ?? value}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabledRow]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 52,
    paddingHorizontal: SPACING.page,
    paddingVertical: 9,
  },
  disabledRow: { opacity: 0.5 },
  value: { maxWidth: '40%' },
});
