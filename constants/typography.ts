import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  mono: 'RobotoMono_700Bold',
};

export const TEXT_SIZES = {
  figure: { fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: 0 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 19, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

/** Has no lineHeight, which moves the text of an iOS input off its centre. */
export const INPUT_TEXT_STYLE: TextStyle = { fontFamily: FONT_FAMILIES.regular, fontSize: TEXT_SIZES.body.fontSize };

export const MAX_FONT_SCALE = 1.5;
