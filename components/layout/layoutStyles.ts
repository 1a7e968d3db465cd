import { StyleSheet } from 'react-native';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  /** For a Row whose items move to a second line when they do not fit. */
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
