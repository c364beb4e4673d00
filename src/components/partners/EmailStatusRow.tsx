import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

interface EmailStatusRowProps {
  isConfirmed: boolean;
  onCorrect: () => void;
}

export function EmailStatusRow({
  isConfirmed,
  onCorrect,
}: EmailStatusRowProps): ReactElement {
  const { t } = useTranslation('operator');
  const isOffline = useIsOffline();
  const tone = isConfirmed ? 'positive' : 'caution';

  return (
    <Row gap="xs">
      <Icon
        name={isConfirmed ? 'email-check-outline' : 'email-alert-outline'}
        size={16}
        tone={tone}
      />
      <Column flex={1}>
        <Text variant="label" tone={tone}>
          {t(isConfirmed ? 'card.emailConfirmed' : 'card.emailUnconfirmed')}
        </Text>
      </Column>
      <TextLink
        label={t('correctEmail.action')}
        variant="label"
        disabled={isOffline}
        onPress={onCorrect}
      />
    </Row>
  );
}
