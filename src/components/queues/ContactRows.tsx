import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallPhone } from '../../hooks/useCallPhone';
import type { PartnerContact } from '../../services/generatedApi';
import { formatPhone } from '../../utils/format/formatPhone';
import { Column } from '../ui/Column';
import { DetailRow } from '../ui/DetailRow';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

interface ContactRowsProps {
  partner: PartnerContact;
}

export function ContactRows({ partner }: ContactRowsProps): ReactElement {
  const { t } = useTranslation('operator');
  const callPhone = useCallPhone();
  const phone = formatPhone(partner.phone);

  return (
    <>
      <Row gap="xs">
        <Column flex={1}>
          <Text tone="muted">{t('card.phone')}</Text>
        </Column>
        <Icon name="phone-outline" size={16} tone="brand" />
        <TextLink
          label={phone}
          aria-label={t('card.call', { name: partner.fullName, phone })}
          onPress={() => callPhone(partner.phone)}
        />
      </Row>
      <DetailRow label={t('card.email')} value={partner.email} selectable />
    </>
  );
}
