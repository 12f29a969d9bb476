import type { ReactElement } from 'react';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';

interface QueryFallbackProps {
  /** `data` is null for an unknown or deleted record. */
  query: { data?: unknown; error?: unknown; refetch: () => unknown };
}

/** The state of a query that has no data to show. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === null) return <ErrorState error={{ code: 'record_not_found' }} />;
  return <LoadingState />;
}
