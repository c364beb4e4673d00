import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PagedQueryResult } from '../../services/queryResult';
import { spacing } from '../../theme/tokens';
import { Spinner } from '../ui/Spinner';
import { ErrorBanner } from './ErrorBanner';

interface NextPageFooterProps {
  query: PagedQueryResult<unknown>;
}

export function NextPageFooter({
  query,
}: NextPageFooterProps): ReactElement | null {
  const { t } = useTranslation();

  if (!query.isFetchingNextPage && !query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <Spinner label={t('query.loadingMore')} />
      ) : (
        <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
});
