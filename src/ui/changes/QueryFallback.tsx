import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { describeError } from '@/i18n/errors';
import { isApiError } from '@/services/api/apiError';
import { SIGN_IN_ACTION } from '@/ui/account/signInAction';
import { EmptyState, ErrorState, LoadingState } from '@/ui/components';

interface QueryFallbackProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  errorTitle: string;
  errorMessage?: string;
}

/** Stands in for the content of a query that has no data: a spinner, or its error and a remedy. */
export function QueryFallback({
  query,
  errorTitle,
  errorMessage,
}: QueryFallbackProps): ReactElement {
  if (query.isFetching || !query.error) return <LoadingState />;
  const content = { title: errorTitle, message: errorMessage ?? describeError(query.error) };
  return isApiError(query.error, 'session_expired') ? (
    <EmptyState {...content} icon={UserRound} action={SIGN_IN_ACTION} />
  ) : (
    <ErrorState {...content} onRetry={() => query.refetch()} />
  );
}
