import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ErrorState } from '@/components/feedback/ErrorState';
import { FONT_SOURCES } from '@/constants/fonts';
import { selectAccount } from '@/store/accountSlice';
import { accountThunks } from '@/store/accountThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Screen } from './Screen';

/** Keeps the splash screen until the fonts and the database are ready, and offers Retry if the database fails. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const hasStarted = useAppSelector((state) => selectAccount(state) !== null);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startupError, setStartupError] = useState<unknown>(null);

  const startApp = useCallback(() => {
    dispatch(accountThunks.startApp()).catch(setStartupError);
  }, [dispatch]);
  useEffect(startApp, [startApp]);

  // After a fontError the system font is used.
  const isReady = (areFontsLoaded || fontError !== null) && (hasStarted || startupError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (hasStarted) return children;
  return (
    <Screen>
      <ErrorState error={startupError} onRetry={startApp} />
    </Screen>
  );
}
