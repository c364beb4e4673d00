import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import type { DepositRule, TransactionItem } from '../../services/generatedApi';
import {
  getUniqueItems,
  type PagedQueryResult,
} from '../../services/queryResult';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatDay, toIndianTime } from '../../utils/format/formatDate';
import { PagedList } from '../common/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { TextLink } from '../ui/TextLink';
import { DepositGuide } from './DepositGuide';
import { StatementSheet } from './StatementSheet';
import { TransactionRow } from './TransactionRow';
import { TransactionsSkeleton } from './WalletSkeleton';

interface TransactionListProps {
  query: PagedQueryResult<TransactionItem>;
  header: ReactElement;
  depositRule: DepositRule;
  onRefresh: () => unknown;
}

export function TransactionList({
  query,
  header,
  depositRule,
  onRefresh,
}: TransactionListProps): ReactElement {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const getServerTime = useGetServerTime();
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const transactions = getUniqueItems(query.currentData?.pages);

  const statementLink = (
    <TextLink
      label={t('statement.link')}
      onPress={() => setIsStatementOpen(true)}
    />
  );

  // Each row draws its own part of the day's card, so that a long day is still virtualized.
  function renderTransaction({
    item,
    index,
  }: ListRenderItemInfo<TransactionItem>): ReactElement {
    const isFirstOfDay = !isSameDay(item, transactions[index - 1]);
    const isLastOfDay = !isSameDay(item, transactions[index + 1]);

    return (
      <View>
        {isFirstOfDay && (
          <View style={styles.heading}>
            <SectionHeader
              title={formatDay(item.createdAt, getServerTime())}
              trailing={index === 0 && statementLink}
            />
          </View>
        )}
        <View
          style={[
            styles.cardSection,
            isFirstOfDay && styles.cardTop,
            isLastOfDay && styles.cardBottom,
          ]}
        >
          <TransactionRow transaction={item} />
        </View>
      </View>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderTransaction}
        ListHeaderComponent={header}
        ItemSeparatorComponent={null}
        skeleton={<TransactionsSkeleton />}
        emptyState={<DepositGuide depositRule={depositRule} />}
        onRefresh={onRefresh}
      />
      <StatementSheet
        isVisible={isStatementOpen}
        onClose={() => setIsStatementOpen(false)}
      />
    </>
  );
}

function isSameDay(
  transaction: TransactionItem,
  other?: TransactionItem,
): boolean {
  return (
    other !== undefined &&
    toIndianTime(transaction.createdAt).isSame(other.createdAt, 'day')
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  cardSection: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
