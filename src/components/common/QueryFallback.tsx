import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isNetworkError } from '../../services/apiError';
import type { QueryResult } from '../../services/queryResult';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from './ErrorBanner';

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  skeleton: ReactNode;
  isCompact?: boolean;
}

/** What a query shows while it has no data: its skeleton, or its error with Retry. */
export function QueryFallback({
  query: { error, isFetching, refetch },
  skeleton,
  isCompact = false,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (!error) {
    return (
      <Column
        accessible
        role="progressbar"
        aria-label={t('query.loading')}
        gap="md"
      >
        {skeleton}
      </Column>
    );
  }
  if (isCompact) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  const isUnreachable = isNetworkError(error);

  return (
    <EmptyState
      icon={isUnreachable ? 'wifi-off' : 'alert-circle-outline'}
      tone={isUnreachable ? 'caution' : 'negative'}
      title={t(isUnreachable ? 'query.networkErrorTitle' : 'query.errorTitle')}
      message={getErrorMessage(error)}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        isLoading: isFetching,
        onPress: refetch,
      }}
    />
  );
}
