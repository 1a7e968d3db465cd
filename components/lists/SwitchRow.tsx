import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { ListRow, type ListRowProps } from './ListRow';

/** The whole row is the switch; the track at its end only shows the state. */
export function SwitchRow(rowProps: ListRowProps): ReactElement {
  const colors = useColors();
  const { isChecked } = rowProps;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      trailing={
        <View
          style={[
            styles.track,
            isChecked && styles.checkedTrack,
            isChecked
              ? { backgroundColor: colors.primary, borderColor: colors.primary }
              : { backgroundColor: colors.surfaceVariant, borderColor: colors.textMuted },
          ]}
        >
          <View
            style={[
              styles.thumb,
              !isChecked && styles.uncheckedThumb,
              { backgroundColor: isChecked ? colors.surface : colors.textMuted },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 1, borderWidth: 2, borderRadius: 14 },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  uncheckedThumb: { transform: [{ scale: 0.7 }] },
});
