import type { ReactNode } from 'react';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { ScreenQuery } from '@/hooks/useScreenQuery';

interface FormLoaderProps<Result> {
  title: string;
  query: ScreenQuery<Result>;
  children(data: Result): ReactNode;
}

/** Shows a loading or error screen until a FormScreen's initial values are available. */
export function FormLoader<Result>({ title, query, children }: FormLoaderProps<Result>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
