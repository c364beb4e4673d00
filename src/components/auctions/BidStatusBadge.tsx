import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { BidStatus } from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

const STATUS_APPEARANCE: Record<BidStatus, { icon: IconName; tone: Tone }> = {
  leading: { icon: 'arrow-up-bold', tone: 'positive' },
  outbid: { icon: 'arrow-down-bold', tone: 'negative' },
  won: { icon: 'trophy', tone: 'positive' },
  lost: { icon: 'flag-checkered', tone: 'neutral' },
  void: { icon: 'cancel', tone: 'neutral' },
};

interface BidStatusBadgeProps {
  /** Null, for a partner who has not bid, renders nothing. */
  status: BidStatus | null;
  /** `short` is "Outbid"; `long` is "You are outbid". */
  variant?: 'short' | 'long';
  style?: StyleProp<ViewStyle>;
}

export function BidStatusBadge({
  status,
  variant = 'short',
  style,
}: BidStatusBadgeProps): ReactElement | null {
  const { t } = useTranslation('auctions');

  if (status === null) {
    return null;
  }
  return (
    <Badge
      label={t(`bidStatus.${variant}.${status}`)}
      style={style}
      {...STATUS_APPEARANCE[status]}
    />
  );
}
