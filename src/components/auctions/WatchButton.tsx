import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import type { AuctionSummary } from '../../services/generatedApi';
import { errorToastShown } from '../../store/ui/toastsSlice';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';

interface WatchButtonProps {
  auction: Pick<AuctionSummary, 'id' | 'isWatched'>;
  /** `floating` is for use on a photo. */
  variant?: 'floating' | 'muted';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for an operator, who has no watchlist. */
export function WatchButton({
  auction: { id, isWatched },
  variant = 'floating',
  style,
}: WatchButtonProps): ReactElement | null {
  const { t } = useTranslation('auctions');
  const { colors } = useTheme();
  const { role } = useCurrentPartner();
  const dispatch = useAppDispatch();
  const [watchAuction] = api.useWatchAuctionMutation();
  const [unwatchAuction] = api.useUnwatchAuctionMutation();

  async function toggleWatch(): Promise<void> {
    const sendRequest = isWatched ? unwatchAuction : watchAuction;
    const { error } = await sendRequest({ auctionId: id });
    if (error) {
      dispatch(errorToastShown(t('watch.failed'), error));
    }
  }

  if (role === 'operator') {
    return null;
  }
  return (
    <IconButton
      icon={isWatched ? 'heart' : 'heart-outline'}
      iconColor={isWatched ? colors.danger : undefined}
      label={t(isWatched ? 'watch.remove' : 'watch.add')}
      variant={variant}
      onPress={toggleWatch}
      style={style}
    />
  );
}
