import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../services/apiError';
import { Banner } from '../ui/Banner';

interface ErrorBannerProps {
  /** The error of a query or a mutation. Nothing is rendered without one. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({
  error,
  onRetry,
}: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();

  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="negative"
      message={getErrorMessage(error)}
      actions={onRetry && [{ label: t('actions.retry'), onPress: onRetry }]}
    />
  );
}
