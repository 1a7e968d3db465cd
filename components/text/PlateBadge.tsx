import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS } from '@/constants/colors';
import { PlateText } from './PlateText';

/** A plate drawn as a number plate, for gradient cards. */
export function PlateBadge({ plate }: { plate: string }): ReactElement {
  return (
    <View style={styles.plate}>
      <View style={styles.border}>
        <PlateText plate={plate} size="title" color="black" maxFontSizeMultiplier={1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: 2, borderRadius: 9, backgroundColor: LIGHT_COLORS.white },
  border: {
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: LIGHT_COLORS.text,
  },
});
