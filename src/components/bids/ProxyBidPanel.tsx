import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { api } from '../../services/api';
import { getErrorMessage } from '../../services/apiError';
import { getCurrentPrice } from '../../services/auctionPrice';
import type { AuctionSummary } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface ProxyBidPanelProps {
  auction: AuctionSummary;
  onChange: () => void;
}

/** Renders nothing unless the partner's proxy bid leads a live auction. */
export function ProxyBidPanel({
  auction,
  onChange,
}: ProxyBidPanelProps): ReactElement | null {
  if (auction.status !== 'live' || auction.myMaximumAmount === null) {
    return null;
  }
  return (
    // The key keeps an open dialog from carrying over to a recycled list cell.
    <ActiveProxyBid
      key={auction.id}
      auction={auction}
      maximumAmount={auction.myMaximumAmount}
      onChange={onChange}
    />
  );
}

function ActiveProxyBid({
  auction,
  maximumAmount,
  onChange,
}: ProxyBidPanelProps & { maximumAmount: number }): ReactElement {
  const { t } = useTranslation('bidding', { keyPrefix: 'proxyPanel' });
  const isOffline = useIsOffline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [stopProxyBid, { isLoading, error, reset }] =
    api.useStopProxyBidMutation();

  function openDialog(): void {
    reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <Banner
        tone="brand"
        icon="autorenew"
        title={t('title', { amount: formatRupees(maximumAmount) })}
        message={t('message')}
        actions={[
          {
            label: t('change'),
            'aria-label': t('changeLabel'),
            disabled: isOffline,
            onPress: onChange,
          },
          {
            label: t('stop'),
            'aria-label': t('stopLabel'),
            disabled: isOffline,
            onPress: openDialog,
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon="autorenew-off"
        title={t('stopTitle')}
        message={t('stopMessage', {
          amount: formatRupees(getCurrentPrice(auction)),
        })}
        confirmLabel={t('confirmStop')}
        cancelLabel={t('keep')}
        isLoading={isLoading}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={() => stopProxyBid({ auctionId: auction.id })}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
