import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { api } from '../services/api';
import type { NotificationItem } from '../services/generatedApi';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (
  notification: NotificationItem,
) => void {
  const navigation = useNavigation();
  const [markNotificationRead] = api.useMarkNotificationReadMutation();

  return useCallback(
    ({ id, kind, auctionId, isRead }) => {
      if (!isRead) {
        void markNotificationRead({ notificationId: id });
      }
      if (auctionId === null) {
        navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true });
      } else if (kind === 'won' || kind === 'sale_updated') {
        navigation.navigate('Sale', { auctionId }, { pop: true });
      } else {
        navigation.navigate('AuctionDetail', { auctionId }, { pop: true });
      }
    },
    [markNotificationRead, navigation],
  );
}
