import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppIcon } from '@/components/icons/AppIcon';
import { FittedText } from '@/components/text/FittedText';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZES } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Dashboard', icon: 'view-dashboard-outline' },
  { routeName: 'entry', label: 'Entry', icon: 'boom-gate-up-outline' },
  { routeName: 'exit', label: 'Exit', icon: 'qrcode-scan' },
  { routeName: 'history', label: 'History', icon: 'history' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline' },
];
const TAB_LABELS = TABS.map(({ label }) => label);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : 'transparent' }]}>
              <AppIcon name={icon} color={color} />
            </View>
            <FittedText size="caption" font="medium" color={color} align="center" groupTexts={TAB_LABELS}>
              {label}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 4, borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: SIZES.tabBar - 1,
    borderRadius: RADIUS.card,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
  },
});
