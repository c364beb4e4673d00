import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { EmailConfirmationBanner } from '../../components/auth/EmailConfirmationBanner';
import { FooterActions } from '../../components/auth/FooterActions';
import { RefreshStatusButton } from '../../components/auth/RefreshStatusButton';
import { RejectionBanner } from '../../components/auth/RejectionBanner';
import { VerificationHeading } from '../../components/auth/VerificationHeading';
import { VerificationSteps } from '../../components/auth/VerificationSteps';
import { StaleMarker } from '../../components/common/StaleMarker';
import { RemovalDateBanner } from '../../components/profile/RemovalDateBanner';
import { SignOutDialog } from '../../components/profile/SignOutDialog';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TextLink } from '../../components/ui/TextLink';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { usePullToRefresh } from '../../hooks/queries/usePullToRefresh';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { spacing } from '../../theme/tokens';

export function VerificationPendingScreen({
  navigation,
}: RootScreenProps<'VerificationPending'>): ReactElement {
  const { t } = useTranslation(['auth', 'profile']);
  const partner = useCurrentPartner();
  const query = api.useGetMeQuery(undefined, usePollingOptions());
  const refreshProps = usePullToRefresh(query.refetch);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const isRejected = partner.status === 'rejected';

  return (
    <Screen>
      <ScrollContent
        gap="lg"
        gutter="xxl"
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <StaleMarker query={query} />
        <VerificationHeading partner={partner} />
        <RejectionBanner />
        <RemovalDateBanner />
        <EmailConfirmationBanner />
        {!isRejected && <VerificationSteps submittedAt={partner.submittedAt} />}
        {partner.removalAt === null && (
          <View style={styles.deletionLink}>
            <TextLink
              label={t('profile:deletion.action')}
              variant="label"
              tone="muted"
              onPress={() => navigation.navigate('DataDeletion')}
            />
          </View>
        )}
      </ScrollContent>
      <FooterActions>
        {isRejected ? (
          <Button
            label={t('verification.edit')}
            icon="pencil-outline"
            onPress={() => navigation.navigate('ResubmitDetails')}
          />
        ) : (
          <RefreshStatusButton fetchPartner={() => query.refetch().unwrap()} />
        )}
        <Button
          label={t('profile:signOut.action')}
          variant="secondary"
          onPress={() => setIsSignOutVisible(true)}
        />
      </FooterActions>
      <SignOutDialog
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  deletionLink: { marginTop: 'auto' },
});
