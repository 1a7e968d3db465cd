import type { ReactNode } from 'react';
import type { ScreenQuery } from '@/hooks/useScreenQuery';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

const LIST_SKELETON_HEIGHTS = [60, 60, 60, 60, 60];

interface QueryContentProps<Result> {
  query: ScreenQuery<Result>;
  skeletonHeights?: number[];
  children(data: Result): ReactNode;
}

/** Renders a query's error state, its loading state or its result. */
export function QueryContent<Result>({
  query,
  skeletonHeights = LIST_SKELETON_HEIGHTS,
  children,
}: QueryContentProps<Result>): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return <Skeleton heights={skeletonHeights} />;
  return children(query.data);
}
