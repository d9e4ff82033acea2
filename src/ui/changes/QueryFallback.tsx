import type { ReactElement } from 'react';

import { describeError } from '@/i18n/errors';
import { ErrorState, LoadingState } from '@/ui/components';

interface QueryFallbackProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  errorTitle: string;
  errorMessage?: string;
}

/** Stands in for the content of a query that has no data: a spinner, or its error with Retry. */
export function QueryFallback({
  query,
  errorTitle,
  errorMessage,
}: QueryFallbackProps): ReactElement {
  if (query.isFetching || !query.error) return <LoadingState />;
  return (
    <ErrorState
      title={errorTitle}
      message={errorMessage ?? describeError(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}
