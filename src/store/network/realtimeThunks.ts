import { api } from '../../services/api';
import type {
  AuctionEvent,
  NotificationItem,
  RealtimeEvent,
} from '../../services/generatedApi';
import { openRealtimeConnection } from '../../services/realtimeConnection';
import {
  getAuctionEventTags,
  getNotificationTags,
} from '../../services/realtimeTags';
import { createTagBatcher } from '../../services/tagBatcher';
import { updateCachedAuction } from '../cache/auctionCache';
import type { AppThunk } from '../types';
import { toastShown } from '../ui/toastsSlice';
import { refreshAllQueries } from './networkThunks';

/** Returns the function that disconnects, or undefined when there is no token. */
export function connectRealtime(): AppThunk<(() => void) | undefined> {
  return (dispatch, _getState, { apiUrl, createSocket, token }) => {
    if (token === null) {
      return undefined;
    }
    const deferInvalidation = createTagBatcher(tags =>
      dispatch(api.util.invalidateTags(tags)),
    );

    function handleEvent(event: RealtimeEvent): void {
      if (event.type === 'auction') {
        dispatch(applyAuctionEvent(event));
        deferInvalidation(getAuctionEventTags(event));
      } else if (event.type === 'notification') {
        dispatch(applyNotification(event.notification));
      } else if (event.type === 'resync') {
        dispatch(refreshAllQueries());
      }
    }

    return openRealtimeConnection({
      apiUrl,
      token,
      createSocket,
      onEvent: handleEvent,
      onReconnect: () => dispatch(refreshAllQueries()),
      // The response to GET /me decides whether to sign out, and gives the reason.
      onUnauthorized: () => dispatch(api.util.invalidateTags(['Account'])),
    });
  };
}

function applyAuctionEvent({ change, auction }: AuctionEvent): AppThunk {
  return dispatch => {
    dispatch(updateCachedAuction(auction));
    // Any other change also sets fields that the event lacks, such as cancellationReason.
    if (change !== 'bid' && change !== 'opened') {
      dispatch(
        api.util.invalidateTags([{ type: 'AuctionDetail', id: auction.id }]),
      );
    }
  };
}

function applyNotification(notification: NotificationItem): AppThunk {
  return dispatch => {
    // One toast per auction, so that repeated outbids do not fill the screen.
    const id = notification.auctionId ?? notification.id;
    dispatch(toastShown({ id, notification }));
    dispatch(api.util.invalidateTags(getNotificationTags(notification)));
  };
}
