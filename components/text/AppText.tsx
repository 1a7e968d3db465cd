import type { ReactElement, ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

export interface AppTextProps extends TextProps {
  children: ReactNode;
  size?: keyof typeof TEXT_SIZES;
  font?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  size = 'body',
  font = 'regular',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const textStyle: TextStyle = {
    ...TEXT_SIZES[size],
    fontFamily: FONT_FAMILIES[font],
    fontVariant: ['tabular-nums'],
    color: colors[color],
    textAlign: align ?? 'left',
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} style={[textStyle, style]} />;
}
