import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { getDocumentFindings } from './documentFindings';
import { FindingBadge } from './FindingBadge';
import { isChecked } from './inspectionFindings';
import { UncheckedNote } from './UncheckedNote';

interface DocumentsCardProps {
  auction: AuctionDetail;
}

export function DocumentsCard({
  auction: { vehicle, serverTime },
}: DocumentsCardProps): ReactElement {
  const { t } = useTranslation('inspection');
  const findings = getDocumentFindings(vehicle.inspection, serverTime);

  return (
    <Card gap="md">
      <SectionHeader title={t('documentsTitle')} />
      {findings.some(isChecked) && (
        <Row gap="sm" wrap>
          {findings.filter(isChecked).map(finding => (
            <FindingBadge key={finding.label} finding={finding} />
          ))}
        </Row>
      )}
      <UncheckedNote findings={findings} />
    </Card>
  );
}
