import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePollingOptions } from '../hooks/queries/usePollingOptions';
import { AuctionsScreen } from '../screens/auctions/AuctionsScreen';
import { MyBidsScreen } from '../screens/bids/MyBidsScreen';
import { OperatorScreen } from '../screens/operator/OperatorScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import { api } from '../services/api';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function PartnerTabs(): ReactElement {
  const { t } = useTranslation();
  const { data: bidCounts } = api.useGetMyBidCountsQuery(
    undefined,
    usePollingOptions(),
  );
  const outbidCount = bidCounts?.outbid ?? 0;

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Auctions" component={AuctionsScreen} />
      <Tab.Screen
        name="MyBids"
        component={MyBidsScreen}
        options={{
          tabBarBadge: outbidCount,
          tabBarAccessibilityLabel: t('tabBadges.outbid', {
            count: outbidCount,
          }),
        }}
      />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

export function OperatorTabs(): ReactElement {
  const { t } = useTranslation();
  const { data: queueCounts } = api.useGetQueueCountsQuery(
    undefined,
    usePollingOptions(),
  );
  const waitingCount = Object.values<number>(queueCounts ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Operator"
        component={OperatorScreen}
        options={{
          tabBarBadge: waitingCount,
          tabBarAccessibilityLabel: t('tabBadges.waiting', {
            count: waitingCount,
          }),
        }}
      />
      <Tab.Screen name="Auctions" component={AuctionsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
