import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { PartnerContact } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Button, type ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface QueueCardProps {
  partner: PartnerContact;
  badge?: ReactNode;
  /** Laid out two to a row, and disabled while the app is offline. */
  actions?: ButtonProps[];
  children: ReactNode;
}

/** The card of every operator queue: a partner, the item's details and its actions. */
export function QueueCard({
  partner,
  badge,
  actions = [],
  children,
}: QueueCardProps): ReactElement {
  const { t } = useTranslation('operator');
  const isOffline = useIsOffline();

  return (
    <Card role="group" aria-label={partner.businessName} padding="md" gap="md">
      <Row gap="md" align="flex-start">
        <Avatar name={partner.businessName} />
        <Row flex={1} gap="sm" wrap>
          <Column style={styles.names}>
            <Text role="heading" variant="subheading">
              {partner.businessName}
            </Text>
            <Text variant="small" tone="muted">
              {partner.isErased
                ? t('card.erased')
                : `${partner.fullName} · ${partner.city}`}
            </Text>
          </Column>
          {badge}
        </Row>
      </Row>
      {children}
      {actions.length > 0 && (
        <Row gap="sm" align="stretch" wrap>
          {actions.map(action => (
            <Button
              key={action.label}
              size="compact"
              style={styles.action}
              {...action}
              disabled={isOffline || action.disabled}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { maxWidth: '100%', flexGrow: 1 },
  action: { flexBasis: '45%', flexGrow: 1, paddingHorizontal: spacing.sm },
});
