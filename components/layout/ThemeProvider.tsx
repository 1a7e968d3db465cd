import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '@/constants/themes';
import { selectTheme } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

/** Applies the theme setting to Paper, the navigators, the status bar, the root view and native dialogs. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const preference = useAppSelector(selectTheme);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const { background } = theme.colors;
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [background, isDark],
  );

  useEffect(() => Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference), [preference]);
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </PaperProvider>
  );
}
