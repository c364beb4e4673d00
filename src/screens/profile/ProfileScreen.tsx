import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { EmailConfirmationBanner } from '../../components/auth/EmailConfirmationBanner';
import { StaleMarker } from '../../components/common/StaleMarker';
import { AppearanceRow } from '../../components/profile/AppearanceRow';
import { NotificationsRow } from '../../components/profile/NotificationsRow';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { RemovalDateBanner } from '../../components/profile/RemovalDateBanner';
import { SignOutDialog } from '../../components/profile/SignOutDialog';
import { WatchlistRow } from '../../components/profile/WatchlistRow';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { usePullToRefresh } from '../../hooks/queries/usePullToRefresh';
import { useQueryFreshness } from '../../hooks/queries/useQueryFreshness';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import type { TabScreenProps } from '../../navigation/types';
import { api } from '../../services/api';

export function ProfileScreen({
  navigation,
}: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('profile');
  const partner = useCurrentPartner();
  const query = api.useGetMeQuery();
  const refreshProps = usePullToRefresh(query.refetch);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  useQueryFreshness(query);

  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <StaleMarker query={query} />
        <ProfileCard partner={partner} />
        <EmailConfirmationBanner />
        <RemovalDateBanner />
        <MenuGroup>
          {partner.role === 'partner' && <NotificationsRow />}
          {partner.role === 'partner' && <WatchlistRow />}
          <AppearanceRow />
        </MenuGroup>
        <MenuGroup>
          <MenuRow
            icon="logout"
            label={t('signOut.action')}
            onPress={() => setIsSignOutVisible(true)}
          />
          {partner.removalAt === null && (
            <MenuRow
              icon="delete-outline"
              label={t('deletion.action')}
              tone="negative"
              onPress={() => navigation.navigate('DataDeletion')}
            />
          )}
        </MenuGroup>
      </ScrollContent>
      <SignOutDialog
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
