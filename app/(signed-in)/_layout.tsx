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
          title={account.sites.length > 0 ? 'Your sites are archived' : 'Your site was deleted'}
          message="Ask an admin to add you to an open site."
        >
          <SignOutButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={account.currentUser.role === 'admin'}>
        <Stack.Screen name="(admin)" />
      </Stack.Protected>
    </Stack>
  );
}
