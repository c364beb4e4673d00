import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BidMode } from '../components/bids/bidOffer';
import type { AuctionStatus } from '../services/generatedApi';

export type AuctionSegment = 'live' | 'scheduled';
export type OperatorSegment = 'partners' | 'listings' | 'requests';

export type TabParamList = {
  Operator:
    { segment?: OperatorSegment; listingStatus?: AuctionStatus } | undefined;
  Auctions: { segment: AuctionSegment } | undefined;
  MyBids: undefined;
  Wallet: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  CodeEntry: { email: string };
  Register: undefined;

  VerificationPending: undefined;
  ResubmitDetails: undefined;

  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  DataDeletion: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** bidMode opens the Place Bid sheet in that mode. */
  AuctionDetail: { auctionId: string; bidMode?: BidMode };
  MediaViewer: { auctionId: string; mediaId: string };
  InspectionReport: { auctionId: string };
  BidHistory: { auctionId: string };
  Watchlist: undefined;
  Notifications: undefined;

  Sale: { auctionId: string };
  AddFunds: { amount?: number; returnAuctionId?: string } | undefined;
  Checkout: { topUpId: string; checkoutUrl: string };
  Withdraw: undefined;

  ListingForm: { mode: 'new' } | { mode: 'edit' | 'relist'; auctionId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- useNavigation() takes its types from this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
