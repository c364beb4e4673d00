import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasElapsed } from '../../hooks/time/useHasElapsed';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme/tokens';
import { formatRupees } from '../../utils/format/formatNumber';
import { OfflineNote } from '../common/OfflineNote';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';

/** Confirm appears where Review was, so a double tap must not reach it. */
export const DOUBLE_TAP_INTERVAL_MS = 350;

interface BidConfirmActionsProps {
  amount: number;
  isSubmitting: boolean;
  onBack: () => void;
  onConfirm: () => void;
}

export function BidConfirmActions({
  amount,
  isSubmitting,
  onBack,
  onConfirm,
}: BidConfirmActionsProps): ReactElement {
  const { t } = useTranslation(['bidding', 'common']);
  const isOffline = useIsOffline();
  const acceptsTouches = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);

  return (
    <Column gap="sm" style={!acceptsTouches && styles.ignoreTouches}>
      <OfflineNote action="bid" />
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          label={t('common:actions.back')}
          disabled={isSubmitting}
          onPress={onBack}
        />
        <Button
          label={t('confirm.submit', { amount: formatRupees(amount) })}
          isLoading={isSubmitting}
          disabled={isOffline}
          onPress={onConfirm}
          style={styles.confirmButton}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  ignoreTouches: { pointerEvents: 'none' },
  confirmButton: { flex: 1, paddingHorizontal: spacing.sm },
});
