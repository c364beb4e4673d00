import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { ToastHost } from '../components/common/ToastHost';
import { AuctionDetailScreen } from '../screens/auctions/AuctionDetailScreen';
import { BidHistoryScreen } from '../screens/auctions/BidHistoryScreen';
import { InspectionReportScreen } from '../screens/auctions/InspectionReportScreen';
import { MediaViewerScreen } from '../screens/auctions/MediaViewerScreen';
import { WatchlistScreen } from '../screens/auctions/WatchlistScreen';
import { ChangeEmailScreen } from '../screens/auth/ChangeEmailScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { ConfirmEmailScreen } from '../screens/auth/ConfirmEmailScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResubmitDetailsScreen } from '../screens/auth/ResubmitDetailsScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerificationPendingScreen } from '../screens/auth/VerificationPendingScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { SaleScreen } from '../screens/bids/SaleScreen';
import { ListingFormScreen } from '../screens/operator/ListingFormScreen';
import { DataDeletionScreen } from '../screens/profile/DataDeletionScreen';
import { NotificationsScreen } from '../screens/profile/NotificationsScreen';
import { AddFundsScreen } from '../screens/wallet/AddFundsScreen';
import { CheckoutScreen } from '../screens/wallet/CheckoutScreen';
import { WithdrawScreen } from '../screens/wallet/WithdrawScreen';
import type { AccessLevel } from '../store/session/accountSlice';
import { OperatorTabs, PartnerTabs } from './TabNavigators';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface RootNavigatorProps {
  accessLevel: AccessLevel;
}

/** Declares only the screens that accessLevel may open. The first one is its home. */
export function RootNavigator({
  accessLevel,
}: RootNavigatorProps): ReactElement {
  const isPartner = accessLevel === 'partner';
  const isOperator = accessLevel === 'operator';

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={renderWithToasts}
    >
      {accessLevel === 'anonymous' && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
        </Stack.Group>
      )}
      {accessLevel === 'unverified' && (
        <Stack.Group>
          <Stack.Screen
            name="VerificationPending"
            component={VerificationPendingScreen}
          />
          <Stack.Screen
            name="ResubmitDetails"
            component={ResubmitDetailsScreen}
          />
        </Stack.Group>
      )}
      {(isPartner || isOperator) && (
        <Stack.Group>
          <Stack.Screen
            name="Tabs"
            component={isOperator ? OperatorTabs : PartnerTabs}
          />
          <Stack.Screen
            name="AuctionDetail"
            component={AuctionDetailScreen}
            getId={({ params }) => params.auctionId}
          />
          <Stack.Screen
            name="MediaViewer"
            component={MediaViewerScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen
            name="InspectionReport"
            component={InspectionReportScreen}
          />
          <Stack.Screen name="BidHistory" component={BidHistoryScreen} />
        </Stack.Group>
      )}
      {isPartner && (
        <Stack.Group>
          <Stack.Screen name="Watchlist" component={WatchlistScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen
            name="Sale"
            component={SaleScreen}
            getId={({ params }) => params.auctionId}
          />
          <Stack.Screen name="AddFunds" component={AddFundsScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="Withdraw" component={WithdrawScreen} />
        </Stack.Group>
      )}
      {isOperator && (
        <Stack.Screen name="ListingForm" component={ListingFormScreen} />
      )}
      {accessLevel !== 'anonymous' && (
        <Stack.Group>
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
          <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

function renderWithToasts({
  state,
  children,
}: {
  state: { index: number };
  children: ReactNode;
}): ReactElement {
  return (
    <>
      {children}
      <ToastHost hasBackButton={state.index > 0} />
    </>
  );
}
