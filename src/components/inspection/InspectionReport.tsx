import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { getDocumentFindings } from './documentFindings';
import { FindingRow } from './FindingRow';
import { getConditionFindings } from './inspectionFindings';

interface InspectionReportProps {
  auction: AuctionDetail;
}

export function InspectionReport({
  auction,
}: InspectionReportProps): ReactElement {
  const { t } = useTranslation('inspection');
  const { inspection } = auction.vehicle;
  const sections = [
    { title: t('conditionTitle'), findings: getConditionFindings(inspection) },
    {
      title: t('documentsTitle'),
      findings: getDocumentFindings(inspection, auction.serverTime),
    },
  ];

  return (
    <>
      {sections.map(({ title, findings }) => (
        <Card key={title} gap="md">
          <SectionHeader title={title} />
          {findings.map(finding => (
            <Fragment key={finding.label}>
              <Divider />
              <FindingRow auction={auction} finding={finding} />
            </Fragment>
          ))}
        </Card>
      ))}
      <Text variant="caption" tone="muted" align="center">
        {t('reportNote')}
      </Text>
    </>
  );
}
