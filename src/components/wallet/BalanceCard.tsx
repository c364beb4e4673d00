import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { WalletSummary } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatRupees } from '../../utils/format/formatNumber';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface BalanceCardProps {
  wallet: WalletSummary;
}

export function BalanceCard({ wallet }: BalanceCardProps): ReactElement {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <Column gap="md" style={styles.card}>
      <View style={styles.circle} />
      <BalanceAmount
        label={t('balance.available')}
        amount={wallet.available}
        isPrimary
      />
      <Row gap="xxl" wrap>
        <BalanceAmount
          label={t('balance.held', { count: wallet.leadingBidCount })}
          amount={wallet.held}
        />
        <BalanceAmount label={t('balance.total')} amount={wallet.total} />
      </Row>
      <Row gap="sm" wrap>
        <Button
          label={t('addFunds.title')}
          icon="plus"
          variant="inverse"
          size="compact"
          disabled={isOffline}
          onPress={() => navigation.navigate('AddFunds')}
          style={styles.button}
        />
        <Button
          label={t('withdraw.title')}
          variant="translucent"
          size="compact"
          disabled={isOffline}
          onPress={() => navigation.navigate('Withdraw')}
          style={styles.button}
        />
      </Row>
      {isOffline && (
        <Text variant="caption" tone="onFillMuted" align="center">
          {t('balance.offline')}
        </Text>
      )}
    </Column>
  );
}

interface BalanceAmountProps {
  label: string;
  amount: number;
  isPrimary?: boolean;
}

function BalanceAmount({
  label,
  amount,
  isPrimary = false,
}: BalanceAmountProps): ReactElement {
  const styles = useStyles();
  const amountText = formatRupees(amount);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amountText}`}
      style={styles.amount}
    >
      <Text variant={isPrimary ? 'small' : 'caption'} tone="onFillMuted">
        {label}
      </Text>
      <Text
        variant={isPrimary ? 'display' : 'subheading'}
        tone="onFill"
        numberOfLines={1}
        adjustsFontSizeToFit={isPrimary}
      >
        {amountText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    overflow: 'hidden',
    padding: spacing.xl,
    borderRadius: radii.dialog,
    backgroundColor: colors.brandDeep,
  },
  circle: {
    position: 'absolute',
    top: -110,
    right: -96,
    width: 220,
    height: 220,
    borderRadius: radii.pill,
    backgroundColor: colors.onFillTint,
    opacity: 0.7,
  },
  amount: { minWidth: 88 },
  button: { flexGrow: 1 },
}));
