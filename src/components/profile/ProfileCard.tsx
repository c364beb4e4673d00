import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PartnerProfile } from '../../services/generatedApi';
import { formatPhone } from '../../utils/format/formatPhone';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { AccountStatusBadge } from './AccountStatusBadge';

interface ProfileCardProps {
  partner: PartnerProfile;
}

export function ProfileCard({ partner }: ProfileCardProps): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'details' });

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={partner.fullName} size="large" />
        <Row flex={1} gap="sm" justify="space-between" wrap>
          <View style={styles.names}>
            <Text variant="heading">{partner.fullName}</Text>
            <Text variant="small" tone="muted">
              {partner.businessName}
            </Text>
          </View>
          <AccountStatusBadge partner={partner} />
        </Row>
      </Row>
      <Divider />
      <DetailRow label={t('phone')} value={formatPhone(partner.phone)} />
      <DetailRow label={t('email')} value={partner.email} />
      <DetailRow label={t('city')} value={partner.city} />
      {partner.licenceNo !== null && (
        <DetailRow label={t('licence')} value={partner.licenceNo} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { maxWidth: '100%' },
});
