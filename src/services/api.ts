import {
  getAuctionTags,
  getBiddingTags,
  getBidHistoryTags,
  getPagedAuctionTags,
  getVehicleTags,
  TAG_TYPES,
} from './cacheTags';
import { pagedApi } from './pagedApi';

/**
 * The API with its cache tags. Every query that a screen shows needs a tag, since
 * refreshAllQueries works through them. A failed mutation invalidates its tags too,
 * so that a conflict or a timeout is followed by the server's current state.
 */
export const api = pagedApi.enhanceEndpoints({
  addTagTypes: TAG_TYPES,
  endpoints: {
    getMe: { providesTags: ['Account'] },
    resubmitDetails: { invalidatesTags: ['Account'] },
    changeEmail: { invalidatesTags: ['Account'] },
    requestDeletion: { invalidatesTags: ['Account'] },
    cancelDeletion: { invalidatesTags: ['Account'] },

    auctions: {
      providesTags: (data, _error, { status, watched }) => [
        { type: 'AuctionList', id: status },
        watched ? 'Watchlist' : null,
        ...getPagedAuctionTags(data),
      ],
    },
    getAuction: { providesTags: getAuctionTags },
    getFilterOptions: { providesTags: ['AuctionList'] },
    listSoldPrices: { providesTags: ['Sale'] },

    watchlist: {
      providesTags: data => ['Watchlist', ...getPagedAuctionTags(data)],
    },
    getWatchlistCount: { providesTags: ['Watchlist'] },
    watchAuction: { invalidatesTags: ['Watchlist'] },
    unwatchAuction: { invalidatesTags: ['Watchlist'] },

    myBids: { providesTags: data => ['MyBids', ...getPagedAuctionTags(data)] },
    getMyBidCounts: { providesTags: ['MyBids'] },
    bidHistory: { providesTags: getBidHistoryTags },
    listBidHistory: { providesTags: getBidHistoryTags },
    placeBid: { invalidatesTags: getBiddingTags },
    setProxyBid: { invalidatesTags: getBiddingTags },
    stopProxyBid: { invalidatesTags: getBiddingTags },
    getSale: { providesTags: ['Sale'] },

    getWallet: { providesTags: ['Wallet'] },
    transactions: { providesTags: ['Wallet'] },
    getTopUp: { providesTags: ['Wallet'] },
    getSavedBankAccount: { providesTags: ['Wallet'] },
    createTopUp: { invalidatesTags: ['Wallet'] },
    requestWithdrawal: { invalidatesTags: ['Wallet'] },

    notifications: { providesTags: ['Notifications'] },
    getUnreadCount: { providesTags: ['Notifications'] },
    markNotificationRead: { invalidatesTags: ['Notifications'] },
    markAllNotificationsRead: { invalidatesTags: ['Notifications'] },
    getMailPreferences: { providesTags: ['MailPreferences'] },
    setMailPreferences: { invalidatesTags: ['MailPreferences'] },

    listings: { providesTags: ['Listings'] },
    createAuction: { invalidatesTags: ['Listings', 'AuctionList'] },
    updateAuction: { invalidatesTags: ['Listings', 'AuctionList', 'Auction'] },
    cancelAuction: { invalidatesTags: ['Listings', 'AuctionList', 'Auction'] },
    getVehicle: { providesTags: getVehicleTags },
    updateVehicle: { invalidatesTags: getVehicleTags },
    deleteMedia: { invalidatesTags: getVehicleTags },
    setCoverPhoto: { invalidatesTags: getVehicleTags },

    getQueueCounts: { providesTags: ['Partners', 'OperatorRequests'] },
    partners: { providesTags: ['Partners'] },
    verifyPartner: { invalidatesTags: ['Partners'] },
    rejectPartner: { invalidatesTags: ['Partners'] },
    suspendPartner: { invalidatesTags: ['Partners', 'OperatorRequests'] },
    reinstatePartner: { invalidatesTags: ['Partners'] },
    correctPartnerEmail: { invalidatesTags: ['Partners'] },

    bankTransfers: { providesTags: ['OperatorRequests'] },
    withdrawals: { providesTags: ['OperatorRequests'] },
    sales: { providesTags: ['OperatorRequests'] },
    postponedDeletions: { providesTags: ['OperatorRequests'] },
    confirmBankTransfer: { invalidatesTags: ['OperatorRequests'] },
    declineBankTransfer: { invalidatesTags: ['OperatorRequests'] },
    completeWithdrawal: { invalidatesTags: ['OperatorRequests'] },
    declineWithdrawal: { invalidatesTags: ['OperatorRequests'] },
    filePartnerWithdrawal: { invalidatesTags: ['OperatorRequests'] },
    filePartnerDeletion: { invalidatesTags: ['OperatorRequests', 'Partners'] },
    setSaleStatus: { invalidatesTags: ['OperatorRequests', 'Listings'] },
  },
});
