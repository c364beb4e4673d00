import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServerTimeSelector } from '../../hooks/time/useServerTime';
import {
  getAuctionPhase,
  type AuctionPhase,
  type AuctionTiming,
} from '../../services/auctionPhase';
import { formatCountdown } from '../../utils/format/formatDuration';
import { Badge, type BadgeTone } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

const PHASE_APPEARANCE: Record<
  AuctionPhase,
  { icon: IconName; tone: BadgeTone }
> = {
  upcoming: { icon: 'calendar-clock-outline', tone: 'neutral' },
  opening: { icon: 'timer-sand', tone: 'brand' },
  live: { icon: 'timer-outline', tone: 'neutral' },
  closing: { icon: 'timer-outline', tone: 'urgent' },
  confirming: { icon: 'timer-sand', tone: 'caution' },
  closed: { icon: 'flag-checkered', tone: 'neutral' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

interface CountdownBadgeProps {
  auction: AuctionTiming;
  isOnPhoto?: boolean;
  /** Shows "01:42" in place of "01:42 left". */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders only when its text changes, and never renders its parent. */
export function CountdownBadge({
  auction,
  isOnPhoto = false,
  isCompact = false,
  style,
}: CountdownBadgeProps): ReactElement {
  const { t } = useTranslation('auctions');
  const phase = useServerTimeSelector(nowMs => getAuctionPhase(auction, nowMs));
  const targetTime = phase === 'upcoming' ? auction.startAt : auction.endAt;
  const time = useServerTimeSelector(nowMs =>
    formatCountdown(Date.parse(targetTime) - nowMs),
  );
  const { icon, tone } = PHASE_APPEARANCE[phase];

  function getLabel(): string {
    switch (phase) {
      case 'upcoming':
        return t('countdown.upcoming', { time });
      case 'live':
      case 'closing':
        return isCompact ? time : t('countdown.live', { time });
      default:
        return t(`countdown.${phase}`);
    }
  }

  return (
    <Badge
      label={getLabel()}
      icon={icon}
      tone={isOnPhoto && tone === 'neutral' ? 'overlay' : tone}
      isTabular
      style={style}
    />
  );
}
