import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DepositRule } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { formatRupees } from '../../utils/format/formatNumber';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Timeline } from '../ui/Timeline';
import { TRANSACTION_APPEARANCE } from './transactionAppearance';

const STEPS = ['hold', 'release', 'settle'] as const;

interface DepositGuideProps {
  depositRule: DepositRule;
}

/** The empty state of the transaction list. */
export function DepositGuide({ depositRule }: DepositGuideProps): ReactElement {
  const { t } = useTranslation('wallet');
  const items = STEPS.map(step => ({
    ...TRANSACTION_APPEARANCE[step],
    title: t(`depositGuide.${step}Title`),
    description: t(`depositGuide.${step}Description`, {
      percent: depositRule.percent,
      minimum: formatRupees(depositRule.minimum),
    }),
  }));

  return (
    <Column gap="md" style={styles.guide}>
      <Column gap="xs">
        <SectionHeader title={t('transactions.emptyTitle')} />
        <Text tone="muted">{t('transactions.emptyMessage')}</Text>
      </Column>
      <Card>
        <Timeline items={items} />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  guide: { paddingTop: spacing.lg },
});
