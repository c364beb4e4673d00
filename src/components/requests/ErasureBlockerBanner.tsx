import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ErasureBlocker,
  PartnerContact,
  PostponedDeletion,
} from '../../services/generatedApi';
import type { PartnerDialogAction } from '../partners/PartnerDialog';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import type { RequestKind } from './requestKinds';

const BLOCKER_ICONS: Record<ErasureBlocker, IconName> = {
  balance: 'wallet-outline',
  pending_top_up: 'bank-transfer-in',
  pending_withdrawal: 'bank-transfer-out',
  unfinished_sale: 'handshake-outline',
};

type BlockerVariant = ErasureBlocker | 'suspended_balance' | 'erased_balance';

export interface BlockerHandlers {
  onOpenQueue: (kind: RequestKind, paymentReference?: string) => void;
  onPartnerAction: (
    action: PartnerDialogAction,
    partner: PartnerContact,
  ) => void;
}

interface ErasureBlockerBannerProps extends BlockerHandlers {
  blocker: ErasureBlocker;
  deletion: PostponedDeletion;
}

/** Names what postpones an erasure, and leads to the action that clears it. */
export function ErasureBlockerBanner({
  blocker,
  deletion: { partner, paymentReference },
  onOpenQueue,
  onPartnerAction,
}: ErasureBlockerBannerProps): ReactElement {
  const { t } = useTranslation('requests', { keyPrefix: 'deletions.blockers' });
  const variant = getBlockerVariant(blocker, partner);
  const pressHandlers: Record<BlockerVariant, () => void> = {
    balance: () => onPartnerAction('suspend', partner),
    suspended_balance: () => onPartnerAction('fileWithdrawal', partner),
    erased_balance: () => onPartnerAction('fileWithdrawal', partner),
    pending_top_up: () => onOpenQueue('bankTransfers', paymentReference ?? ''),
    pending_withdrawal: () => onOpenQueue('withdrawals'),
    unfinished_sale: () => onOpenQueue('sales'),
  };

  return (
    <Banner
      tone="brand"
      icon={BLOCKER_ICONS[blocker]}
      title={t(`${blocker}.title`)}
      message={t(`${variant}.message`)}
      actions={[
        { label: t(`${variant}.action`), onPress: pressHandlers[variant] },
      ]}
    />
  );
}

/** An operator can withdraw a balance only for a suspended or erased partner. */
function getBlockerVariant(
  blocker: ErasureBlocker,
  partner: PartnerContact,
): BlockerVariant {
  if (blocker !== 'balance' || partner.status !== 'suspended') {
    return blocker;
  }
  return partner.isErased ? 'erased_balance' : 'suspended_balance';
}
