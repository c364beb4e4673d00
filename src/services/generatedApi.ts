import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/health/ready` }),
    }),
    listAuctions: build.query<ListAuctionsApiResponse, ListAuctionsApiArg>({
      query: queryArg => ({
        url: `/auctions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
          sort: queryArg.sort,
          search: queryArg.search,
          make: queryArg.make,
          city: queryArg.city,
          fuelType: queryArg.fuelType,
          minYear: queryArg.minYear,
          maxYear: queryArg.maxYear,
          maxKilometres: queryArg.maxKilometres,
          minPrice: queryArg.minPrice,
          maxPrice: queryArg.maxPrice,
          watched: queryArg.watched,
        },
      }),
    }),
    createAuction: build.mutation<
      CreateAuctionApiResponse,
      CreateAuctionApiArg
    >({
      query: queryArg => ({
        url: `/auctions`,
        method: 'POST',
        body: queryArg.auctionCreateRequest,
      }),
    }),
    getAuction: build.query<GetAuctionApiResponse, GetAuctionApiArg>({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}`,
      }),
    }),
    updateAuction: build.mutation<
      UpdateAuctionApiResponse,
      UpdateAuctionApiArg
    >({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}`,
        method: 'PUT',
        body: queryArg.auctionUpdateRequest,
      }),
    }),
    getFilterOptions: build.query<
      GetFilterOptionsApiResponse,
      GetFilterOptionsApiArg
    >({
      query: () => ({ url: `/auction-filters` }),
    }),
    placeBid: build.mutation<PlaceBidApiResponse, PlaceBidApiArg>({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}/bids`,
        method: 'POST',
        body: queryArg.bidRequest,
      }),
    }),
    listBidHistory: build.query<
      ListBidHistoryApiResponse,
      ListBidHistoryApiArg
    >({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}/bids`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    setProxyBid: build.mutation<SetProxyBidApiResponse, SetProxyBidApiArg>({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}/proxy-bid`,
        method: 'PUT',
        body: queryArg.proxyBidRequest,
      }),
    }),
    stopProxyBid: build.mutation<StopProxyBidApiResponse, StopProxyBidApiArg>({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}/proxy-bid`,
        method: 'DELETE',
      }),
    }),
    listMyBids: build.query<ListMyBidsApiResponse, ListMyBidsApiArg>({
      query: queryArg => ({
        url: `/bids/mine`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
    }),
    getMyBidCounts: build.query<
      GetMyBidCountsApiResponse,
      GetMyBidCountsApiArg
    >({
      query: () => ({ url: `/bids/mine/counts` }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: queryArg => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/media`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteMedia: build.mutation<DeleteMediaApiResponse, DeleteMediaApiArg>({
      query: queryArg => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/media/${encodeURIComponent(String(queryArg.mediaId))}`,
        method: 'DELETE',
      }),
    }),
    setCoverPhoto: build.mutation<
      SetCoverPhotoApiResponse,
      SetCoverPhotoApiArg
    >({
      query: queryArg => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/media/${encodeURIComponent(String(queryArg.mediaId))}/cover`,
        method: 'POST',
      }),
    }),
    getWallet: build.query<GetWalletApiResponse, GetWalletApiArg>({
      query: () => ({ url: `/wallet` }),
    }),
    listTransactions: build.query<
      ListTransactionsApiResponse,
      ListTransactionsApiArg
    >({
      query: queryArg => ({
        url: `/wallet/transactions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    requestStatement: build.mutation<
      RequestStatementApiResponse,
      RequestStatementApiArg
    >({
      query: queryArg => ({
        url: `/wallet/statements`,
        method: 'POST',
        body: queryArg.statementRequest,
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadCount: build.query<
      GetUnreadCountApiResponse,
      GetUnreadCountApiArg
    >({
      query: () => ({ url: `/notifications/unread-count` }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: () => ({ url: `/notifications/read`, method: 'POST' }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
        method: 'POST',
      }),
    }),
    getMailPreferences: build.query<
      GetMailPreferencesApiResponse,
      GetMailPreferencesApiArg
    >({
      query: () => ({ url: `/notifications/mail-preferences` }),
    }),
    setMailPreferences: build.mutation<
      SetMailPreferencesApiResponse,
      SetMailPreferencesApiArg
    >({
      query: queryArg => ({
        url: `/notifications/mail-preferences`,
        method: 'PUT',
        body: queryArg.mailPreferences,
      }),
    }),
    listWatchlist: build.query<ListWatchlistApiResponse, ListWatchlistApiArg>({
      query: queryArg => ({
        url: `/watchlist`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getWatchlistCount: build.query<
      GetWatchlistCountApiResponse,
      GetWatchlistCountApiArg
    >({
      query: () => ({ url: `/watchlist/count` }),
    }),
    watchAuction: build.mutation<WatchAuctionApiResponse, WatchAuctionApiArg>({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}/watch`,
        method: 'PUT',
      }),
    }),
    unwatchAuction: build.mutation<
      UnwatchAuctionApiResponse,
      UnwatchAuctionApiArg
    >({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}/watch`,
        method: 'DELETE',
      }),
    }),
    listSoldPrices: build.query<
      ListSoldPricesApiResponse,
      ListSoldPricesApiArg
    >({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}/sold-prices`,
      }),
    }),
    getSale: build.query<GetSaleApiResponse, GetSaleApiArg>({
      query: queryArg => ({
        url: `/sales/${encodeURIComponent(String(queryArg.auctionId))}`,
      }),
    }),
    listSales: build.query<ListSalesApiResponse, ListSalesApiArg>({
      query: queryArg => ({
        url: `/sales`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    setSaleStatus: build.mutation<
      SetSaleStatusApiResponse,
      SetSaleStatusApiArg
    >({
      query: queryArg => ({
        url: `/sales/${encodeURIComponent(String(queryArg.auctionId))}/status`,
        method: 'POST',
        body: queryArg.saleStatusRequest,
      }),
    }),
    describeRealtimeEvents: build.query<
      DescribeRealtimeEventsApiResponse,
      DescribeRealtimeEventsApiArg
    >({
      query: () => ({ url: `/realtime` }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.signInRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    registerPartner: build.mutation<
      RegisterPartnerApiResponse,
      RegisterPartnerApiArg
    >({
      query: queryArg => ({
        url: `/partners`,
        method: 'POST',
        body: queryArg.registrationRequest,
      }),
    }),
    listPartners: build.query<ListPartnersApiResponse, ListPartnersApiArg>({
      query: queryArg => ({
        url: `/partners`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
          search: queryArg.search,
        },
      }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    resubmitDetails: build.mutation<
      ResubmitDetailsApiResponse,
      ResubmitDetailsApiArg
    >({
      query: queryArg => ({
        url: `/me`,
        method: 'PUT',
        body: queryArg.partnerDetails,
      }),
    }),
    changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
      query: queryArg => ({
        url: `/me/email`,
        method: 'PUT',
        body: queryArg.emailChangeRequest,
      }),
    }),
    createTopUp: build.mutation<CreateTopUpApiResponse, CreateTopUpApiArg>({
      query: queryArg => ({
        url: `/top-ups`,
        method: 'POST',
        body: queryArg.topUpRequest,
      }),
    }),
    getTopUp: build.query<GetTopUpApiResponse, GetTopUpApiArg>({
      query: queryArg => ({
        url: `/top-ups/${encodeURIComponent(String(queryArg.topUpId))}`,
      }),
    }),
    receivePaymentCallback: build.mutation<
      ReceivePaymentCallbackApiResponse,
      ReceivePaymentCallbackApiArg
    >({
      query: () => ({ url: `/payments/callback`, method: 'POST' }),
    }),
    requestWithdrawal: build.mutation<
      RequestWithdrawalApiResponse,
      RequestWithdrawalApiArg
    >({
      query: queryArg => ({
        url: `/withdrawals`,
        method: 'POST',
        body: queryArg.withdrawalRequest,
      }),
    }),
    listWithdrawals: build.query<
      ListWithdrawalsApiResponse,
      ListWithdrawalsApiArg
    >({
      query: queryArg => ({
        url: `/withdrawals`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getSavedBankAccount: build.query<
      GetSavedBankAccountApiResponse,
      GetSavedBankAccountApiArg
    >({
      query: () => ({ url: `/withdrawals/saved-account` }),
    }),
    filePartnerWithdrawal: build.mutation<
      FilePartnerWithdrawalApiResponse,
      FilePartnerWithdrawalApiArg
    >({
      query: queryArg => ({
        url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/withdrawals`,
        method: 'POST',
        body: queryArg.fullWithdrawalRequest,
      }),
    }),
    completeWithdrawal: build.mutation<
      CompleteWithdrawalApiResponse,
      CompleteWithdrawalApiArg
    >({
      query: queryArg => ({
        url: `/withdrawals/${encodeURIComponent(String(queryArg.withdrawalId))}/complete`,
        method: 'POST',
        body: queryArg.withdrawalCompletion,
      }),
    }),
    declineWithdrawal: build.mutation<
      DeclineWithdrawalApiResponse,
      DeclineWithdrawalApiArg
    >({
      query: queryArg => ({
        url: `/withdrawals/${encodeURIComponent(String(queryArg.withdrawalId))}/decline`,
        method: 'POST',
        body: queryArg.reasonRequest,
      }),
    }),
    requestDeletion: build.mutation<
      RequestDeletionApiResponse,
      RequestDeletionApiArg
    >({
      query: () => ({ url: `/deletion-requests`, method: 'POST' }),
    }),
    listPostponedDeletions: build.query<
      ListPostponedDeletionsApiResponse,
      ListPostponedDeletionsApiArg
    >({
      query: queryArg => ({
        url: `/deletion-requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    cancelDeletion: build.mutation<
      CancelDeletionApiResponse,
      CancelDeletionApiArg
    >({
      query: () => ({ url: `/deletion-requests/mine`, method: 'DELETE' }),
    }),
    filePartnerDeletion: build.mutation<
      FilePartnerDeletionApiResponse,
      FilePartnerDeletionApiArg
    >({
      query: queryArg => ({
        url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/deletion-requests`,
        method: 'POST',
      }),
    }),
    listListings: build.query<ListListingsApiResponse, ListListingsApiArg>({
      query: queryArg => ({
        url: `/listings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
          search: queryArg.search,
          allOperators: queryArg.allOperators,
        },
      }),
    }),
    cancelAuction: build.mutation<
      CancelAuctionApiResponse,
      CancelAuctionApiArg
    >({
      query: queryArg => ({
        url: `/auctions/${encodeURIComponent(String(queryArg.auctionId))}/cancel`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    createVehicle: build.mutation<
      CreateVehicleApiResponse,
      CreateVehicleApiArg
    >({
      query: queryArg => ({
        url: `/vehicles`,
        method: 'POST',
        body: queryArg.vehicleCreateRequest,
      }),
    }),
    getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
      query: queryArg => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
      }),
    }),
    updateVehicle: build.mutation<
      UpdateVehicleApiResponse,
      UpdateVehicleApiArg
    >({
      query: queryArg => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
        method: 'PUT',
        body: queryArg.vehicleUpdateRequest,
      }),
    }),
    verifyPartner: build.mutation<
      VerifyPartnerApiResponse,
      VerifyPartnerApiArg
    >({
      query: queryArg => ({
        url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/verify`,
        method: 'POST',
      }),
    }),
    rejectPartner: build.mutation<
      RejectPartnerApiResponse,
      RejectPartnerApiArg
    >({
      query: queryArg => ({
        url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/reject`,
        method: 'POST',
        body: queryArg.reasonRequest,
      }),
    }),
    suspendPartner: build.mutation<
      SuspendPartnerApiResponse,
      SuspendPartnerApiArg
    >({
      query: queryArg => ({
        url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/suspend`,
        method: 'POST',
        body: queryArg.reasonRequest,
      }),
    }),
    reinstatePartner: build.mutation<
      ReinstatePartnerApiResponse,
      ReinstatePartnerApiArg
    >({
      query: queryArg => ({
        url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/reinstate`,
        method: 'POST',
      }),
    }),
    correctPartnerEmail: build.mutation<
      CorrectPartnerEmailApiResponse,
      CorrectPartnerEmailApiArg
    >({
      query: queryArg => ({
        url: `/partners/${encodeURIComponent(String(queryArg.partnerId))}/email`,
        method: 'PUT',
        body: queryArg.emailCorrectionRequest,
      }),
    }),
    getQueueCounts: build.query<
      GetQueueCountsApiResponse,
      GetQueueCountsApiArg
    >({
      query: () => ({ url: `/queue-counts` }),
    }),
    listBankTransfers: build.query<
      ListBankTransfersApiResponse,
      ListBankTransfersApiArg
    >({
      query: queryArg => ({
        url: `/bank-transfers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
        },
      }),
    }),
    confirmBankTransfer: build.mutation<
      ConfirmBankTransferApiResponse,
      ConfirmBankTransferApiArg
    >({
      query: queryArg => ({
        url: `/bank-transfers/${encodeURIComponent(String(queryArg.topUpId))}/confirm`,
        method: 'POST',
        body: queryArg.bankTransferConfirmation,
      }),
    }),
    declineBankTransfer: build.mutation<
      DeclineBankTransferApiResponse,
      DeclineBankTransferApiArg
    >({
      query: queryArg => ({
        url: `/bank-transfers/${encodeURIComponent(String(queryArg.topUpId))}/decline`,
        method: 'POST',
        body: queryArg.reasonRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ Health;
export type GetReadinessApiArg = void;
export type ListAuctionsApiResponse =
  /** status 200 Successful Response */ PageAuctionSummary;
export type ListAuctionsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: AuctionStatus;
  sort?: AuctionSort;
  search?: string | null;
  make?: string[];
  city?: string[];
  fuelType?: FuelType[];
  minYear?: number | null;
  maxYear?: number | null;
  maxKilometres?: number | null;
  minPrice?: number | null;
  maxPrice?: number | null;
  watched?: boolean;
};
export type CreateAuctionApiResponse =
  /** status 201 Successful Response */ AuctionDetail;
export type CreateAuctionApiArg = {
  auctionCreateRequest: AuctionCreateRequest;
};
export type GetAuctionApiResponse =
  /** status 200 Successful Response */ AuctionDetail;
export type GetAuctionApiArg = {
  auctionId: string;
};
export type UpdateAuctionApiResponse =
  /** status 200 Successful Response */ AuctionDetail;
export type UpdateAuctionApiArg = {
  auctionId: string;
  auctionUpdateRequest: AuctionUpdateRequest;
};
export type GetFilterOptionsApiResponse =
  /** status 200 Successful Response */ FilterOptions;
export type GetFilterOptionsApiArg = void;
export type PlaceBidApiResponse =
  /** status 201 Successful Response */ BidResult;
export type PlaceBidApiArg = {
  auctionId: string;
  bidRequest: BidRequest;
};
export type ListBidHistoryApiResponse =
  /** status 200 Successful Response */ PageBidHistoryItem;
export type ListBidHistoryApiArg = {
  auctionId: string;
  cursor?: string | null;
  limit?: number;
};
export type SetProxyBidApiResponse =
  /** status 200 Successful Response */ ProxyBidResult;
export type SetProxyBidApiArg = {
  auctionId: string;
  proxyBidRequest: ProxyBidRequest;
};
export type StopProxyBidApiResponse =
  /** status 200 Successful Response */ ProxyBidResult;
export type StopProxyBidApiArg = {
  auctionId: string;
};
export type ListMyBidsApiResponse =
  /** status 200 Successful Response */ PageAuctionSummary;
export type ListMyBidsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: MyBidsSection | null;
};
export type GetMyBidCountsApiResponse =
  /** status 200 Successful Response */ MyBidCounts;
export type GetMyBidCountsApiArg = void;
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ MediaItem;
export type UploadMediaApiArg = {
  vehicleId: string;
  body: {
    file: Blob;
    idempotencyKey?: string;
  };
};
export type DeleteMediaApiResponse = unknown;
export type DeleteMediaApiArg = {
  vehicleId: string;
  mediaId: string;
};
export type SetCoverPhotoApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type SetCoverPhotoApiArg = {
  vehicleId: string;
  mediaId: string;
};
export type GetWalletApiResponse =
  /** status 200 Successful Response */ WalletSummary;
export type GetWalletApiArg = void;
export type ListTransactionsApiResponse =
  /** status 200 Successful Response */ PageTransactionItem;
export type ListTransactionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RequestStatementApiResponse = unknown;
export type RequestStatementApiArg = {
  statementRequest: StatementRequest;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationItem;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetUnreadCountApiResponse =
  /** status 200 Successful Response */ ItemCount;
export type GetUnreadCountApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type GetMailPreferencesApiResponse =
  /** status 200 Successful Response */ MailPreferences;
export type GetMailPreferencesApiArg = void;
export type SetMailPreferencesApiResponse =
  /** status 200 Successful Response */ MailPreferences;
export type SetMailPreferencesApiArg = {
  mailPreferences: MailPreferences;
};
export type ListWatchlistApiResponse =
  /** status 200 Successful Response */ PageAuctionSummary;
export type ListWatchlistApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetWatchlistCountApiResponse =
  /** status 200 Successful Response */ ItemCount;
export type GetWatchlistCountApiArg = void;
export type WatchAuctionApiResponse = unknown;
export type WatchAuctionApiArg = {
  auctionId: string;
};
export type UnwatchAuctionApiResponse = unknown;
export type UnwatchAuctionApiArg = {
  auctionId: string;
};
export type ListSoldPricesApiResponse =
  /** status 200 Successful Response */ SoldPrice[];
export type ListSoldPricesApiArg = {
  auctionId: string;
};
export type GetSaleApiResponse =
  /** status 200 Successful Response */ SaleDetail;
export type GetSaleApiArg = {
  auctionId: string;
};
export type ListSalesApiResponse =
  /** status 200 Successful Response */ PageSaleItem;
export type ListSalesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SetSaleStatusApiResponse =
  /** status 200 Successful Response */ SaleItem;
export type SetSaleStatusApiArg = {
  auctionId: string;
  saleStatusRequest: SaleStatusRequest;
};
export type DescribeRealtimeEventsApiResponse =
  /** status 200 Successful Response */ RealtimeEvent;
export type DescribeRealtimeEventsApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type VerifyCodeApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RegisterPartnerApiResponse =
  /** status 201 Successful Response */ SignInResult;
export type RegisterPartnerApiArg = {
  registrationRequest: RegistrationRequest;
};
export type ListPartnersApiResponse =
  /** status 200 Successful Response */ PagePartnerProfile;
export type ListPartnersApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: PartnerStatus;
  search?: string | null;
};
export type GetMeApiResponse =
  /** status 200 Successful Response */ PartnerProfile;
export type GetMeApiArg = void;
export type ResubmitDetailsApiResponse =
  /** status 200 Successful Response */ PartnerProfile;
export type ResubmitDetailsApiArg = {
  partnerDetails: PartnerDetails;
};
export type ChangeEmailApiResponse =
  /** status 200 Successful Response */ PartnerProfile;
export type ChangeEmailApiArg = {
  emailChangeRequest: EmailChangeRequest;
};
export type CreateTopUpApiResponse =
  /** status 201 Successful Response */ TopUpDetail;
export type CreateTopUpApiArg = {
  topUpRequest: TopUpRequest;
};
export type GetTopUpApiResponse =
  /** status 200 Successful Response */ TopUpDetail;
export type GetTopUpApiArg = {
  topUpId: string;
};
export type ReceivePaymentCallbackApiResponse = unknown;
export type ReceivePaymentCallbackApiArg = void;
export type RequestWithdrawalApiResponse =
  /** status 201 Successful Response */ WithdrawalDetail;
export type RequestWithdrawalApiArg = {
  withdrawalRequest: WithdrawalRequest;
};
export type ListWithdrawalsApiResponse =
  /** status 200 Successful Response */ PageWithdrawalItem;
export type ListWithdrawalsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetSavedBankAccountApiResponse =
  /** status 200 Successful Response */ SavedBankAccount;
export type GetSavedBankAccountApiArg = void;
export type FilePartnerWithdrawalApiResponse =
  /** status 201 Successful Response */ WithdrawalDetail;
export type FilePartnerWithdrawalApiArg = {
  partnerId: string;
  fullWithdrawalRequest: FullWithdrawalRequest;
};
export type CompleteWithdrawalApiResponse = unknown;
export type CompleteWithdrawalApiArg = {
  withdrawalId: string;
  withdrawalCompletion: WithdrawalCompletion;
};
export type DeclineWithdrawalApiResponse = unknown;
export type DeclineWithdrawalApiArg = {
  withdrawalId: string;
  reasonRequest: ReasonRequest;
};
export type RequestDeletionApiResponse =
  /** status 201 Successful Response */ DeletionRequestDetail;
export type RequestDeletionApiArg = void;
export type ListPostponedDeletionsApiResponse =
  /** status 200 Successful Response */ PagePostponedDeletion;
export type ListPostponedDeletionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CancelDeletionApiResponse = unknown;
export type CancelDeletionApiArg = void;
export type FilePartnerDeletionApiResponse =
  /** status 201 Successful Response */ DeletionRequestDetail;
export type FilePartnerDeletionApiArg = {
  partnerId: string;
};
export type ListListingsApiResponse =
  /** status 200 Successful Response */ PageListing;
export type ListListingsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: AuctionStatus;
  search?: string | null;
  allOperators?: boolean;
};
export type CancelAuctionApiResponse =
  /** status 200 Successful Response */ AuctionDetail;
export type CancelAuctionApiArg = {
  auctionId: string;
  body: CancellationRequest | null;
};
export type CreateVehicleApiResponse =
  /** status 201 Successful Response */ VehicleDetail;
export type CreateVehicleApiArg = {
  vehicleCreateRequest: VehicleCreateRequest;
};
export type GetVehicleApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type GetVehicleApiArg = {
  vehicleId: string;
};
export type UpdateVehicleApiResponse =
  /** status 200 Successful Response */ VehicleDetail;
export type UpdateVehicleApiArg = {
  vehicleId: string;
  vehicleUpdateRequest: VehicleUpdateRequest;
};
export type VerifyPartnerApiResponse =
  /** status 200 Successful Response */ PartnerProfile;
export type VerifyPartnerApiArg = {
  partnerId: string;
};
export type RejectPartnerApiResponse =
  /** status 200 Successful Response */ PartnerProfile;
export type RejectPartnerApiArg = {
  partnerId: string;
  reasonRequest: ReasonRequest;
};
export type SuspendPartnerApiResponse =
  /** status 200 Successful Response */ PartnerProfile;
export type SuspendPartnerApiArg = {
  partnerId: string;
  reasonRequest: ReasonRequest;
};
export type ReinstatePartnerApiResponse =
  /** status 200 Successful Response */ PartnerProfile;
export type ReinstatePartnerApiArg = {
  partnerId: string;
};
export type CorrectPartnerEmailApiResponse =
  /** status 200 Successful Response */ PartnerProfile;
export type CorrectPartnerEmailApiArg = {
  partnerId: string;
  emailCorrectionRequest: EmailCorrectionRequest;
};
export type GetQueueCountsApiResponse =
  /** status 200 Successful Response */ QueueCounts;
export type GetQueueCountsApiArg = void;
export type ListBankTransfersApiResponse =
  /** status 200 Successful Response */ PageBankTransferItem;
export type ListBankTransfersApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string | null;
};
export type ConfirmBankTransferApiResponse = unknown;
export type ConfirmBankTransferApiArg = {
  topUpId: string;
  bankTransferConfirmation: BankTransferConfirmation;
};
export type DeclineBankTransferApiResponse = unknown;
export type DeclineBankTransferApiArg = {
  topUpId: string;
  reasonRequest: ReasonRequest;
};
export type Health = {
  serverTime: string;
};
export type ErrorCode =
  | 'account_suspended'
  | 'already_leading'
  | 'amount_mismatch'
  | 'closed'
  | 'conflict'
  | 'deletion_pending'
  | 'email_taken'
  | 'email_unconfirmed'
  | 'forbidden'
  | 'idempotency_conflict'
  | 'insufficient_balance'
  | 'internal_error'
  | 'invalid_code'
  | 'leading_auction'
  | 'media_limit_reached'
  | 'method_not_allowed'
  | 'not_found'
  | 'not_verified'
  | 'outbid'
  | 'payload_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'too_low'
  | 'unauthenticated'
  | 'utr_used'
  | 'validation_failed'
  | 'wallet_not_empty';
export type ErrorDetails = {
  fields?: {
    [key: string]: string;
  } | null;
  minimumBid?: number | null;
  deposit?: number | null;
  available?: number | null;
  shortfall?: number | null;
  retryAfterSeconds?: number | null;
};
export type ErrorBody = {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
};
export type AuctionStatus = 'scheduled' | 'live' | 'closed' | 'cancelled';
export type BidStatus = 'leading' | 'outbid' | 'won' | 'lost' | 'void';
export type FuelType = 'petrol' | 'electric' | 'cng' | 'other';
export type VehicleSummary = {
  id: string;
  make: string;
  model: string;
  variant: string | null;
  year: number;
  kilometres: number;
  fuelType: FuelType;
  city: string;
  state: string;
  thumbUrl: string | null;
  mediaCount: number;
};
export type AuctionSummary = {
  id: string;
  status: AuctionStatus;
  startAt: string;
  endAt: string;
  originalEndAt: string;
  isEndFinal: boolean;
  highestBid: number | null;
  bidCount: number;
  minimumBid: number;
  version: number;
  lotNumber: number;
  vehicleId: string;
  basePrice: number;
  marketValue: number;
  minIncrement: number;
  closedAt: string | null;
  cancellationReason: string | null;
  highestBidderId: string | null;
  winnerId: string | null;
  myBidStatus: BidStatus | null;
  myTopBid: number | null;
  myMaximumAmount: number | null;
  isWatched: boolean;
  vehicle: VehicleSummary;
};
export type PageAuctionSummary = {
  items: AuctionSummary[];
  nextCursor: string | null;
  serverTime: string;
};
export type AuctionSort =
  'ending_soon' | 'newest' | 'price_low' | 'price_high' | 'kilometres_low';
export type VehiclePart =
  'engine' | 'body' | 'tyres' | 'brakes' | 'suspension' | 'electricals';
export type Grade = 'good' | 'fair' | 'poor';
export type PartCondition = {
  part: VehiclePart;
  grade: Grade;
  note?: string | null;
  mediaId?: string | null;
};
export type RcStatus = 'original' | 'duplicate' | 'missing';
export type LoanStatus = 'none' | 'noc_available' | 'noc_pending' | 'active';
export type Inspection = {
  engineStarts?: boolean | null;
  parts?: PartCondition[];
  rcStatus?: RcStatus | null;
  loanStatus?: LoanStatus | null;
  insuranceExpiresOn?: string | null;
  challanAmount?: number | null;
  keyCount?: number | null;
};
export type MediaKind = 'photo' | 'video';
export type MediaItem = {
  id: string;
  vehicleId: string;
  kind: MediaKind;
  order: number;
  durationSec: number | null;
  url: string;
  thumbUrl: string;
};
export type VehicleDetail = {
  id: string;
  make: string;
  model: string;
  variant: string | null;
  year: number;
  kilometres: number;
  fuelType: FuelType;
  city: string;
  state: string;
  thumbUrl: string | null;
  mediaCount: number;
  owners: number;
  registrationYear: number | null;
  inspection: Inspection;
  createdBy: string;
  version: number;
  media: MediaItem[];
};
export type DepositRule = {
  percent: number;
  minimum: number;
};
export type AuctionDetail = {
  id: string;
  status: AuctionStatus;
  startAt: string;
  endAt: string;
  originalEndAt: string;
  isEndFinal: boolean;
  highestBid: number | null;
  bidCount: number;
  minimumBid: number;
  version: number;
  lotNumber: number;
  vehicleId: string;
  basePrice: number;
  marketValue: number;
  minIncrement: number;
  closedAt: string | null;
  cancellationReason: string | null;
  highestBidderId: string | null;
  winnerId: string | null;
  myBidStatus: BidStatus | null;
  myTopBid: number | null;
  myMaximumAmount: number | null;
  isWatched: boolean;
  vehicle: VehicleDetail;
  myHeldDeposit: number;
  depositRule: DepositRule;
  serverTime: string;
};
export type AuctionCreateRequest = {
  idempotencyKey?: string | null;
  basePrice: number;
  marketValue: number;
  minIncrement?: number;
  startAt: string;
  endAt: string;
  vehicleId: string;
};
export type AuctionUpdateRequest = {
  basePrice: number;
  marketValue: number;
  minIncrement?: number;
  startAt: string;
  endAt: string;
  version?: number | null;
};
export type FilterOptions = {
  makes: string[];
  cities: string[];
};
export type OwnBid = {
  id: string;
  auctionId: string;
  partnerId: string;
  amount: number;
  status: BidStatus;
  placedAt: string;
};
export type BidResult = {
  bid: OwnBid;
  auction: AuctionDetail;
};
export type BidRequest = {
  idempotencyKey?: string | null;
  amount: number;
};
export type BidHistoryItem = {
  id: string;
  amount: number;
  placedAt: string;
  bidderNumber: number;
  isMine: boolean;
};
export type PageBidHistoryItem = {
  items: BidHistoryItem[];
  nextCursor: string | null;
  serverTime: string;
};
export type ProxyBidResult = {
  auction: AuctionDetail;
};
export type ProxyBidRequest = {
  idempotencyKey?: string | null;
  maximumAmount: number;
};
export type MyBidsSection = 'leading' | 'outbid' | 'won' | 'lost';
export type MyBidCounts = {
  leading: number;
  outbid: number;
  won: number;
  lost: number;
};
export type TransactionStatus = 'pending' | 'success' | 'failed';
export type TopUpDetail = {
  id: string;
  amount: number;
  status: TransactionStatus;
  checkoutUrl: string;
  isAwaitingOperator: boolean;
  failureReason: string | null;
  updatedAt: string;
};
export type TransactionType =
  'topup' | 'hold' | 'release' | 'settle' | 'refund' | 'withdrawal';
export type AuctionReference = {
  id: string;
  lotNumber: number;
  vehicleName: string;
};
export type TransactionItem = {
  id: string;
  partnerId: string;
  type: TransactionType;
  status: TransactionStatus;
  amount: number;
  refId: string;
  bankReference: string | null;
  failureReason: string | null;
  createdAt: string;
  auction: AuctionReference | null;
};
export type WalletSummary = {
  partnerId: string;
  total: number;
  held: number;
  available: number;
  leadingBidCount: number;
  depositRule: DepositRule;
  latestTopUp: TopUpDetail | null;
  transactions: TransactionItem[];
  serverTime: string;
};
export type PageTransactionItem = {
  items: TransactionItem[];
  nextCursor: string | null;
  serverTime: string;
};
export type StatementRequest = {
  month: string;
};
export type NotificationKind =
  | 'outbid'
  | 'auction_opened'
  | 'auction_closing'
  | 'won'
  | 'lost'
  | 'cancelled'
  | 'sale_updated'
  | 'top_up_succeeded'
  | 'top_up_failed'
  | 'withdrawal_completed'
  | 'withdrawal_declined';
export type NotificationItem = {
  id: string;
  kind: NotificationKind;
  title: string;
  message: string;
  auctionId: string | null;
  isRead: boolean;
  createdAt: string;
};
export type PageNotificationItem = {
  items: NotificationItem[];
  nextCursor: string | null;
  serverTime: string;
};
export type ItemCount = {
  count: number;
};
export type MailPreferences = {
  outbid: boolean;
  watchlist: boolean;
  results: boolean;
  wallet: boolean;
};
export type SoldPrice = {
  lotNumber: number;
  year: number;
  kilometres: number;
  price: number;
  soldAt: string;
};
export type SaleStatus =
  'payment_due' | 'paid' | 'collected' | 'forfeited' | 'refunded';
export type SaleDetail = {
  auctionId: string;
  status: SaleStatus;
  price: number;
  deposit: number;
  balance: number;
  createdAt: string;
  paidAt: string | null;
  finishedAt: string | null;
  auction: AuctionDetail;
  supportPhone: string;
};
export type PartnerStatus = 'pending' | 'verified' | 'rejected' | 'suspended';
export type PartnerContact = {
  id: string;
  fullName: string;
  businessName: string;
  phone: string;
  email: string;
  city: string;
  status: PartnerStatus;
  isErased: boolean;
};
export type SaleItem = {
  auctionId: string;
  status: SaleStatus;
  price: number;
  deposit: number;
  balance: number;
  createdAt: string;
  paidAt: string | null;
  finishedAt: string | null;
  auction: AuctionReference;
  partner: PartnerContact;
};
export type PageSaleItem = {
  items: SaleItem[];
  nextCursor: string | null;
  serverTime: string;
};
export type SaleStatusRequest = {
  status: SaleStatus;
  previousStatus?: SaleStatus | null;
  utr?: string | null;
};
export type AuctionChange =
  'scheduled' | 'edited' | 'opened' | 'bid' | 'closed' | 'cancelled';
export type AuctionState = {
  id: string;
  status: AuctionStatus;
  startAt: string;
  endAt: string;
  originalEndAt: string;
  isEndFinal: boolean;
  highestBid: number | null;
  bidCount: number;
  minimumBid: number;
  version: number;
};
export type AuctionEvent = {
  type: 'auction';
  change: AuctionChange;
  auction: AuctionState;
};
export type NotificationEvent = {
  type: 'notification';
  notification: NotificationItem;
};
export type ConnectionEvent = {
  type: 'ready' | 'heartbeat' | 'resync';
};
export type RealtimeEvent = AuctionEvent | NotificationEvent | ConnectionEvent;
export type CodeRequest = {
  email: string;
};
export type PartnerRole = 'partner' | 'operator';
export type PartnerProfile = {
  id: string;
  fullName: string;
  businessName: string;
  phone: string;
  email: string;
  city: string;
  status: PartnerStatus;
  isErased: boolean;
  authSubject: string;
  isEmailConfirmed: boolean;
  licenceNo: string | null;
  role: PartnerRole;
  rejectionReason: string | null;
  suspensionReason: string | null;
  createdAt: string;
  submittedAt: string;
  removalAt: string | null;
};
export type SignInResult = {
  token: string;
  partner: PartnerProfile;
};
export type SignInRequest = {
  email: string;
  code: string;
};
export type RegistrationRequest = {
  fullName: string;
  businessName: string;
  phone: string;
  city: string;
  licenceNo?: string | null;
  email: string;
};
export type PagePartnerProfile = {
  items: PartnerProfile[];
  nextCursor: string | null;
  serverTime: string;
};
export type PartnerDetails = {
  fullName: string;
  businessName: string;
  phone: string;
  city: string;
  licenceNo?: string | null;
};
export type EmailChangeRequest = {
  email: string;
};
export type TopUpRequest = {
  idempotencyKey?: string | null;
  amount: number;
};
export type WithdrawalDetail = {
  accountHolder: string;
  accountNumber: string;
  ifsc: string;
  id: string;
  amount: number;
  status: TransactionStatus;
  isFirstPayment: boolean;
  createdAt: string;
};
export type WithdrawalRequest = {
  idempotencyKey?: string | null;
  accountHolder: string;
  accountNumber: string;
  ifsc: string;
  amount: number;
};
export type WithdrawalItem = {
  accountHolder: string;
  accountNumber: string;
  ifsc: string;
  id: string;
  amount: number;
  status: TransactionStatus;
  isFirstPayment: boolean;
  createdAt: string;
  partner: PartnerContact;
};
export type PageWithdrawalItem = {
  items: WithdrawalItem[];
  nextCursor: string | null;
  serverTime: string;
};
export type BankAccount = {
  accountHolder: string;
  accountNumber: string;
  ifsc: string;
};
export type SavedBankAccount = {
  account: BankAccount | null;
};
export type FullWithdrawalRequest = {
  idempotencyKey?: string | null;
  accountHolder: string;
  accountNumber: string;
  ifsc: string;
};
export type WithdrawalCompletion = {
  utr: string;
};
export type ReasonRequest = {
  reason: string;
};
export type DeletionStatus = 'open' | 'done';
export type DeletionRequestDetail = {
  id: string;
  partnerId: string;
  status: DeletionStatus;
  requestedAt: string;
  removalAt: string;
  deadlineAt: string;
};
export type ErasureBlocker =
  'balance' | 'pending_top_up' | 'pending_withdrawal' | 'unfinished_sale';
export type PostponedDeletion = {
  id: string;
  partnerId: string;
  status: DeletionStatus;
  requestedAt: string;
  removalAt: string;
  deadlineAt: string;
  partner: PartnerContact;
  blockers: ErasureBlocker[];
  paymentReference: string | null;
};
export type PagePostponedDeletion = {
  items: PostponedDeletion[];
  nextCursor: string | null;
  serverTime: string;
};
export type Listing = {
  id: string;
  status: AuctionStatus;
  startAt: string;
  endAt: string;
  originalEndAt: string;
  isEndFinal: boolean;
  highestBid: number | null;
  bidCount: number;
  minimumBid: number;
  version: number;
  lotNumber: number;
  vehicleId: string;
  basePrice: number;
  marketValue: number;
  minIncrement: number;
  closedAt: string | null;
  cancellationReason: string | null;
  highestBidderId: string | null;
  winnerId: string | null;
  myBidStatus: BidStatus | null;
  myTopBid: number | null;
  myMaximumAmount: number | null;
  isWatched: boolean;
  vehicle: VehicleSummary;
  winner: PartnerContact | null;
  saleStatus: SaleStatus | null;
  canRelist: boolean;
};
export type PageListing = {
  items: Listing[];
  nextCursor: string | null;
  serverTime: string;
};
export type CancellationRequest = {
  reason?: string | null;
};
export type VehicleCreateRequest = {
  idempotencyKey?: string | null;
  make: string;
  model: string;
  variant?: string | null;
  year: number;
  kilometres: number;
  fuelType: FuelType;
  city: string;
  state: string;
  owners: number;
  registrationYear?: number | null;
  inspection?: Inspection;
};
export type VehicleUpdateRequest = {
  make: string;
  model: string;
  variant?: string | null;
  year: number;
  kilometres: number;
  fuelType: FuelType;
  city: string;
  state: string;
  owners: number;
  registrationYear?: number | null;
  inspection?: Inspection;
  version?: number | null;
};
export type EmailCorrectionRequest = {
  email: string;
  previousEmail?: string | null;
};
export type QueueCounts = {
  partners: number;
  bankTransfers: number;
  withdrawals: number;
  sales: number;
  deletions: number;
};
export type BankTransferItem = {
  id: string;
  amount: number;
  status: TransactionStatus;
  paymentReference: string;
  claimedUtr: string | null;
  updatedAt: string;
  partner: PartnerContact;
};
export type PageBankTransferItem = {
  items: BankTransferItem[];
  nextCursor: string | null;
  serverTime: string;
};
export type BankTransferConfirmation = {
  utr: string;
  amount: number;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useListAuctionsQuery,
  useCreateAuctionMutation,
  useGetAuctionQuery,
  useUpdateAuctionMutation,
  useGetFilterOptionsQuery,
  usePlaceBidMutation,
  useListBidHistoryQuery,
  useSetProxyBidMutation,
  useStopProxyBidMutation,
  useListMyBidsQuery,
  useGetMyBidCountsQuery,
  useUploadMediaMutation,
  useDeleteMediaMutation,
  useSetCoverPhotoMutation,
  useGetWalletQuery,
  useListTransactionsQuery,
  useRequestStatementMutation,
  useListNotificationsQuery,
  useGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useGetMailPreferencesQuery,
  useSetMailPreferencesMutation,
  useListWatchlistQuery,
  useGetWatchlistCountQuery,
  useWatchAuctionMutation,
  useUnwatchAuctionMutation,
  useListSoldPricesQuery,
  useGetSaleQuery,
  useListSalesQuery,
  useSetSaleStatusMutation,
  useDescribeRealtimeEventsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useRegisterPartnerMutation,
  useListPartnersQuery,
  useGetMeQuery,
  useResubmitDetailsMutation,
  useChangeEmailMutation,
  useCreateTopUpMutation,
  useGetTopUpQuery,
  useReceivePaymentCallbackMutation,
  useRequestWithdrawalMutation,
  useListWithdrawalsQuery,
  useGetSavedBankAccountQuery,
  useFilePartnerWithdrawalMutation,
  useCompleteWithdrawalMutation,
  useDeclineWithdrawalMutation,
  useRequestDeletionMutation,
  useListPostponedDeletionsQuery,
  useCancelDeletionMutation,
  useFilePartnerDeletionMutation,
  useListListingsQuery,
  useCancelAuctionMutation,
  useCreateVehicleMutation,
  useGetVehicleQuery,
  useUpdateVehicleMutation,
  useVerifyPartnerMutation,
  useRejectPartnerMutation,
  useSuspendPartnerMutation,
  useReinstatePartnerMutation,
  useCorrectPartnerEmailMutation,
  useGetQueueCountsQuery,
  useListBankTransfersQuery,
  useConfirmBankTransferMutation,
  useDeclineBankTransferMutation,
} = injectedRtkApi;
