import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

export function LinkRow({ href, ...rowProps }: ListRowProps & { href: string }): ReactElement {
  const router = useRouter();
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}
