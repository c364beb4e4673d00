import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerProfile } from '../../services/generatedApi';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { AccountStatusBadge } from '../profile/AccountStatusBadge';
import { Column } from '../ui/Column';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

const STATUS_ICON_PROPS = {
  pending: { icon: 'clock-outline', tone: 'caution' },
  rejected: { icon: 'account-alert-outline', tone: 'negative' },
} as const;

interface VerificationHeadingProps {
  partner: PartnerProfile;
}

export function VerificationHeading({
  partner,
}: VerificationHeadingProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'verification' });
  const isShortWindow = useIsShortWindow();
  const status = partner.status === 'rejected' ? 'rejected' : 'pending';

  return (
    <Column gap="md" align="center">
      {!isShortWindow && (
        <IconCircle size="extraLarge" {...STATUS_ICON_PROPS[status]} />
      )}
      <AccountStatusBadge partner={partner} />
      <Column gap="sm">
        <Text
          role="heading"
          variant={isShortWindow ? 'heading' : 'title'}
          align="center"
        >
          {t(`${status}.title`)}
        </Text>
        <Text variant="paragraph" tone="muted" align="center">
          {t(`${status}.message`, { name: partner.businessName })}
        </Text>
      </Column>
    </Column>
  );
}
