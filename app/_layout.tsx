import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { StartupGate } from '@/components/layout/StartupGate';
import { ThemeProvider } from '@/components/layout/ThemeProvider';
import { useDependencies } from '@/context/DependenciesContext';
import { selectCurrentUserOrNull } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { createAppStore } from '@/store/store';

void preventAutoHideAsync();

function RootStack(): ReactElement {
  const isSignedIn = useAppSelector((state) => selectCurrentUserOrNull(state) !== null);
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  const dependencies = useDependencies();
  const [store] = useState(() => createAppStore(dependencies));
  return (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <KeyboardProvider>
          <ThemeProvider>
            <StartupGate>
              <RootStack />
            </StartupGate>
          </ThemeProvider>
        </KeyboardProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
