import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { TopUpDetail } from '../../services/generatedApi';
import {
  selectToasts,
  toastDismissed,
  type ToastItem,
} from '../../store/ui/toastsSlice';
import {
  selectIsBannerDismissed,
  selectReturnAuctionId,
  topUpBannerDismissed,
} from '../../store/ui/topUpSlice';

interface TopUpBannerState {
  isDismissed: boolean;
  returnAuctionId: string | undefined;
  dismissBanner: () => void;
}

export function useTopUpBanner(topUp: TopUpDetail): TopUpBannerState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDismissed = useAppSelector(state =>
    selectIsBannerDismissed(state, topUp),
  );
  const returnAuctionId = useAppSelector(state =>
    selectReturnAuctionId(state, topUp.id),
  );
  const toastId = useAppSelector(
    state => selectToasts(state).find(isTopUpToast)?.id,
  );

  // A result is shown for one visit to the screen.
  useEffect(() => {
    if (topUp.status !== 'pending') {
      return navigation.addListener('blur', () =>
        dispatch(topUpBannerDismissed(topUp)),
      );
    }
  }, [dispatch, navigation, topUp]);

  // The notification's toast has the same content as the banner and would cover it.
  useEffect(() => {
    if (isFocused && toastId !== undefined) {
      dispatch(toastDismissed(toastId));
    }
  }, [dispatch, isFocused, toastId]);

  return {
    isDismissed,
    returnAuctionId,
    dismissBanner: () => dispatch(topUpBannerDismissed(topUp)),
  };
}

function isTopUpToast(toast: ToastItem): boolean {
  const kind = 'notification' in toast ? toast.notification.kind : null;
  return kind === 'top_up_succeeded' || kind === 'top_up_failed';
}
