import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

export function FieldError({ error, align }: { error: string | undefined; align?: AppTextProps['align'] }): ReactNode {
  if (error === undefined) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <AppText size="caption" font="medium" color="error" align={align}>
        {error}
      </AppText>
    </View>
  );
}
