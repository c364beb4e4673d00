import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Text } from '../ui/Text';

interface OfflineNoteProps {
  action: 'bid' | 'addFunds' | 'withdraw';
}

/** Gives the reason for a button that is disabled while offline. */
export function OfflineNote({ action }: OfflineNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline) {
    return null;
  }
  return (
    <Text variant="caption" tone="caution" align="center">
      {t(`offline.notes.${action}`)}
    </Text>
  );
}
