import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { isChecked, type Finding } from './inspectionFindings';

interface UncheckedNoteProps {
  findings: Finding[];
}

/** Names the unchecked findings, so that a summary never implies that they are good. */
export function UncheckedNote({
  findings,
}: UncheckedNoteProps): ReactElement | null {
  const { t } = useTranslation('inspection');
  const labels = findings
    .filter(finding => !isChecked(finding))
    .map(({ label }) => label);

  if (labels.length === 0) {
    return null;
  }
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="help-circle-outline" size={18} tone="muted" />
      <Column flex={1}>
        <Text variant="small" tone="muted">
          {t('notCheckedItems', { items: labels.join(', ') })}
        </Text>
      </Column>
    </Row>
  );
}
