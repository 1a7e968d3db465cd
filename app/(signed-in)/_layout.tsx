import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SignOutButton } from '@/components/buttons/SignOutButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useClockInvalidation } from '@/hooks/useClockInvalidation';
import { selectAccount } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

// Puts the tabs under a screen that a deep link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  const account = useAppSelector(selectAccount);
  useClockInvalidation();

  if (!account?.currentUser) return null;
  if (!account.currentSite) {
    return (
      <Screen>
        <EmptyState
          icon="archive-outline"
          title="Your sites are archived"
          message="Ask an admin to reopen one, or to add you to another site."
        >
          <SignOutButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
