import type { ApiRequest } from './baseQuery';
import { generatedApi } from './generatedApi';
import type * as Api from './generatedApi';

type WithoutCursor<Arg> = Omit<Arg, 'cursor'>;

/** An infinite query for each paged endpoint, whose generated query gets one page. */
export const pagedApi = generatedApi.injectEndpoints({
  endpoints: build => {
    function definePagedQuery<
      Page extends { nextCursor: string | null },
      Arg = void,
    >(getRequest: (arg: Arg) => ApiRequest) {
      return build.infiniteQuery<Page, Arg, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => {
          const { url, params } = getRequest(queryArg);
          return { url, params: { ...params, cursor: pageParam } };
        },
      });
    }

    return {
      auctions: definePagedQuery<
        Api.ListAuctionsApiResponse,
        WithoutCursor<Api.ListAuctionsApiArg>
      >(params => ({ url: '/auctions', params })),
      bidHistory: definePagedQuery<
        Api.ListBidHistoryApiResponse,
        WithoutCursor<Api.ListBidHistoryApiArg>
      >(({ auctionId, ...params }) => ({
        url: `/auctions/${encodeURIComponent(auctionId)}/bids`,
        params,
      })),
      myBids: definePagedQuery<
        Api.ListMyBidsApiResponse,
        WithoutCursor<Api.ListMyBidsApiArg>
      >(params => ({ url: '/bids/mine', params })),
      watchlist: definePagedQuery<Api.ListWatchlistApiResponse>(() => ({
        url: '/watchlist',
      })),
      transactions: definePagedQuery<Api.ListTransactionsApiResponse>(() => ({
        url: '/wallet/transactions',
      })),
      notifications: definePagedQuery<Api.ListNotificationsApiResponse>(() => ({
        url: '/notifications',
      })),
      partners: definePagedQuery<
        Api.ListPartnersApiResponse,
        WithoutCursor<Api.ListPartnersApiArg>
      >(params => ({ url: '/partners', params })),
      listings: definePagedQuery<
        Api.ListListingsApiResponse,
        WithoutCursor<Api.ListListingsApiArg>
      >(params => ({ url: '/listings', params })),
      bankTransfers: definePagedQuery<
        Api.ListBankTransfersApiResponse,
        WithoutCursor<Api.ListBankTransfersApiArg>
      >(params => ({ url: '/bank-transfers', params })),
      withdrawals: definePagedQuery<Api.ListWithdrawalsApiResponse>(() => ({
        url: '/withdrawals',
      })),
      sales: definePagedQuery<Api.ListSalesApiResponse>(() => ({
        url: '/sales',
      })),
      postponedDeletions:
        definePagedQuery<Api.ListPostponedDeletionsApiResponse>(() => ({
          url: '/deletion-requests',
        })),
    };
  },
});
