import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { selectAccount } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

export default function SignedOutLayout(): ReactElement {
  const hasUsers = useAppSelector((state) => Boolean(selectAccount(state)?.hasUsers));
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasUsers}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={!hasUsers}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
    </Stack>
  );
}
