import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { ResponseError } from '../../services/apiError';
import type { AuctionDetail } from '../../services/generatedApi';
import { formatRupees } from '../../utils/format/formatNumber';
import { OfflineNote } from '../common/OfflineNote';
import { Button, type ButtonProps } from '../ui/Button';
import { Column } from '../ui/Column';
import type { BidFlow } from './useBidFlow';
import type { SubmissionResult } from './useBidSubmission';

interface BidResultActionsProps {
  auction: AuctionDetail;
  result: SubmissionResult;
  flow: BidFlow;
  onClose: () => void;
}

export function BidResultActions(props: BidResultActionsProps): ReactElement {
  const actions = useResultActions(props);

  return (
    <Column gap="sm">
      {props.result.status === 'unknown' && <OfflineNote action="bid" />}
      {actions.map((action, index) => (
        <Button
          key={index}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
    </Column>
  );
}

/** Returns the next actions for a result, the recommended one first. */
function useResultActions({
  auction,
  result,
  flow,
  onClose,
}: BidResultActionsProps): ButtonProps[] {
  const { t } = useTranslation(['bidding', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const doneAction = { label: t('result.done'), onPress: onClose };
  const editAction = {
    label: t('result.changeAmount'),
    onPress: flow.editOffer,
  };

  function createBidAgainAction(amount: number): ButtonProps {
    return {
      label: t('result.bidAgain', { amount: formatRupees(amount) }),
      icon: 'gavel',
      onPress: () => flow.reviewAmount(amount),
    };
  }

  /** The sheet reappears when its screen regains focus, and this result may be stale by then. */
  function editOfferOnReturn(): void {
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      flow.editOffer();
    });
  }

  function openAddFunds(amount: number | undefined): void {
    editOfferOnReturn();
    navigation.navigate('AddFunds', { amount, returnAuctionId: auction.id });
  }

  function openDataDeletion(): void {
    editOfferOnReturn();
    navigation.navigate('DataDeletion');
  }

  function getErrorActions({ code, details }: ResponseError): ButtonProps[] {
    switch (code) {
      case 'too_low':
      case 'outbid':
        return [
          createBidAgainAction(
            Math.max(details.minimumBid ?? 0, flow.form.minimumAmount),
          ),
          editAction,
        ];
      case 'insufficient_balance':
        return [
          {
            label: t('result.addFunds'),
            icon: 'plus',
            onPress: () => openAddFunds(details.shortfall ?? undefined),
          },
          editAction,
        ];
      case 'already_leading':
        return [
          {
            label: t('result.setProxyBid'),
            icon: 'autorenew',
            onPress: () => flow.editOffer('proxy'),
          },
          doneAction,
        ];
      case 'deletion_pending':
        return [
          { label: t('result.viewDeletionRequest'), onPress: openDataDeletion },
          doneAction,
        ];
      case 'closed':
      case 'not_verified':
        return [doneAction];
      default:
        return [doneAction, editAction];
    }
  }

  switch (result.status) {
    case 'checking':
      return [];
    case 'unknown':
      return [
        {
          label: t('common:actions.retry'),
          icon: 'refresh',
          disabled: isOffline,
          onPress: () => flow.repeatAttempt(result),
        },
        { label: t('result.checkLater'), onPress: onClose },
      ];
    case 'accepted':
      return auction.myBidStatus === 'outbid'
        ? [createBidAgainAction(auction.minimumBid), editAction]
        : [doneAction];
    case 'rejected':
      return getErrorActions(result.error);
  }
}
