import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TransactionItem } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { formatTime } from '../../utils/format/formatDate';
import {
  formatRupees,
  formatSignedRupees,
} from '../../utils/format/formatNumber';
import { OpenCheckoutLink } from '../topUp/OpenCheckoutLink';
import { Column } from '../ui/Column';
import { IconRow } from '../ui/IconRow';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import {
  getTotalChange,
  getTransactionNote,
  getTransactionStatusLabel,
  TRANSACTION_APPEARANCE,
} from './transactionAppearance';

const STATUS_TONES = { pending: 'caution', failed: 'negative' } as const;
/** The width of IconRow's icon and gap. */
const TEXT_INDENT = 52;
const NO_BREAK_SPACE = '\u00A0';

interface TransactionRowProps {
  transaction: TransactionItem;
}

export function TransactionRow({
  transaction,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { type, status, auction, refId } = transaction;
  const { icon, tone } = TRANSACTION_APPEARANCE[type];
  const time = formatTime(transaction.createdAt).replace(' ', NO_BREAK_SPACE);
  const note = getTransactionNote(transaction);

  const summary = (
    <IconRow
      icon={icon}
      tone={status === 'success' ? tone : STATUS_TONES[status]}
      title={t(`transactions.types.${type}`)}
      description={auction ? `${auction.vehicleName} · ${time}` : time}
      trailing={<TransactionAmount transaction={transaction} />}
    />
  );

  if (auction) {
    return (
      <PressableScale
        onPress={() =>
          navigation.navigate('AuctionDetail', { auctionId: auction.id })
        }
        style={styles.row}
      >
        {summary}
      </PressableScale>
    );
  }
  return (
    <View style={styles.row}>
      <View accessible>{summary}</View>
      <Column gap="xs" align="flex-start" style={styles.details}>
        {note !== null && (
          <Text variant="caption" tone="muted" selectable>
            {note}
          </Text>
        )}
        {type === 'topup' && status === 'pending' && (
          <OpenCheckoutLink key={refId} topUpId={refId} />
        )}
      </Column>
    </View>
  );
}

function TransactionAmount({ transaction }: TransactionRowProps): ReactElement {
  const { status, amount } = transaction;
  const totalChange = getTotalChange(transaction);

  return (
    <Column align="flex-end">
      <Text
        variant="bodyStrong"
        tone={totalChange > 0 ? 'positive' : 'neutral'}
        style={status === 'failed' && styles.voidAmount}
      >
        {totalChange === 0
          ? formatRupees(amount)
          : formatSignedRupees(totalChange)}
      </Text>
      {status !== 'success' && (
        <Text variant="captionStrong" tone={STATUS_TONES[status]}>
          {getTransactionStatusLabel(transaction)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  details: { paddingLeft: TEXT_INDENT },
  voidAmount: { textDecorationLine: 'line-through' },
});
