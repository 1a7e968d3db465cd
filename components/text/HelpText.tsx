import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function HelpText({ children }: { children: string }): ReactElement {
  return (
    <AppText size="label" color="textMuted" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: 4 },
});
