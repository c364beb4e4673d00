import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { TextLink } from '../ui/TextLink';
import { FindingRow } from './FindingRow';
import { getConditionFindings, summarizeFindings } from './inspectionFindings';
import { UncheckedNote } from './UncheckedNote';

interface ConditionCardProps {
  auction: AuctionDetail;
}

export function ConditionCard({ auction }: ConditionCardProps): ReactElement {
  const { t } = useTranslation('inspection');
  const navigation = useNavigation();
  const findings = getConditionFindings(auction.vehicle.inspection);

  function openReport(): void {
    navigation.navigate('InspectionReport', { auctionId: auction.id });
  }

  return (
    <Card gap="md">
      <SectionHeader
        title={t('conditionTitle')}
        trailing={<TextLink label={t('fullReport')} onPress={openReport} />}
      />
      {summarizeFindings(findings).map(finding => (
        <FindingRow key={finding.label} auction={auction} finding={finding} />
      ))}
      <UncheckedNote findings={findings} />
    </Card>
  );
}
