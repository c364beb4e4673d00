import { api } from '../../services/api';
import type { RealtimeEvent } from '../../services/generatedApi';
import { openRealtimeConnection } from '../../services/realtimeConnection';
import {
  getAuctionEventTags,
  getNotificationTags,
} from '../../services/realtimeTags';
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
    return openRealtimeConnection({
      apiUrl,
      token,
      createSocket,
      onEvent: event => dispatch(applyRealtimeEvent(event)),
      onReconnect: () => dispatch(refreshAllQueries()),
      // The response to GET /me decides whether to sign out, and gives the reason.
      onUnauthorized: () => dispatch(api.util.invalidateTags(['Account'])),
    });
  };
}

function applyRealtimeEvent(event: RealtimeEvent): AppThunk {
  return dispatch => {
    if (event.type === 'auction') {
      dispatch(updateCachedAuction(event.auction));
      dispatch(api.util.invalidateTags(getAuctionEventTags(event)));
    } else if (event.type === 'notification') {
      const { notification } = event;
      // One toast per auction, so that repeated outbids do not fill the screen.
      const id = notification.auctionId ?? notification.id;
      dispatch(toastShown({ id, notification }));
      dispatch(api.util.invalidateTags(getNotificationTags(notification)));
    } else if (event.type === 'resync') {
      dispatch(refreshAllQueries());
    }
  };
}
