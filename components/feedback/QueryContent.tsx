import type { ReactNode } from 'react';
import type { ScreenQuery } from '@/hooks/useScreenQuery';
import { ErrorNotice } from './ErrorNotice';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

const LIST_SKELETON_HEIGHTS = [60, 60, 60, 60, 60];

interface QueryContentProps<Result> {
  query: ScreenQuery<Result>;
  skeletonHeights?: number[];
  /** Set for one section of a screen, whose error is then a notice. */
  isInline?: boolean;
  children(data: Result): ReactNode;
}

/** Renders a query's error state, its loading state or its result. */
export function QueryContent<Result>({
  query,
  skeletonHeights = LIST_SKELETON_HEIGHTS,
  isInline,
  children,
}: QueryContentProps<Result>): ReactNode {
  const ErrorView = isInline ? ErrorNotice : ErrorState;
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return <Skeleton heights={skeletonHeights} />;
  return children(query.data);
}
