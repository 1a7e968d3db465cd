import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { selectAccount } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

export default function NotFoundScreen(): ReactElement {
  const account = useAppSelector(selectAccount);
  if (account?.currentUser) return <Redirect href="/" />;
  return <Redirect href={account?.hasUsers ? '/sign-in' : '/setup'} />;
}
