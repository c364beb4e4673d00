import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetServerTime } from '../../hooks/time/useServerTime';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { toastShown } from '../../store/ui/toastsSlice';
import { ErrorBanner } from '../common/ErrorBanner';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DetailRow } from '../ui/DetailRow';
import { SummaryPanel } from '../ui/SummaryPanel';
import { listStatementMonths } from './statementMonths';

interface StatementSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function StatementSheet({
  isVisible,
  onClose,
}: StatementSheetProps): ReactElement {
  const { t } = useTranslation(['wallet', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const getServerTime = useGetServerTime();
  const { email, isEmailConfirmed, createdAt } = useCurrentPartner();
  const [requestStatement, { error, isLoading, reset }] =
    api.useRequestStatementMutation();
  const [selectedValue, setSelectedValue] = useState<string>();
  const months = listStatementMonths(createdAt, getServerTime());
  const month =
    months.find(({ value }) => value === selectedValue) ?? months[0];

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function sendStatement(): Promise<void> {
    const result = await requestStatement({
      statementRequest: { month: month.value },
    });
    if (!result.error) {
      closeSheet();
      dispatch(
        toastShown({
          tone: 'positive',
          title: t('statement.sentTitle', { month: month.label }),
          message: t('statement.sentMessage', { email }),
        }),
      );
    }
  }

  function openConfirmEmail(): void {
    closeSheet();
    navigation.navigate('ConfirmEmail');
  }

  const footer = isEmailConfirmed ? (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('statement.send')}
        icon="email-outline"
        isLoading={isLoading}
        onPress={sendStatement}
      />
    </>
  ) : (
    <>
      <Banner
        tone="caution"
        title={t('unconfirmedEmail.title')}
        message={t('unconfirmedEmail.statementMessage')}
      />
      <Button
        label={t('unconfirmedEmail.confirm')}
        onPress={openConfirmEmail}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      isDismissible={!isLoading}
      title={t('statement.title')}
      subtitle={t('statement.subtitle')}
      closeLabel={t('common:actions.close')}
      onClose={closeSheet}
      footer={footer}
    >
      <ChipGroup label={t('statement.month')}>
        {months.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === month.value}
            onPress={() => setSelectedValue(value)}
          />
        ))}
      </ChipGroup>
      <SummaryPanel>
        <DetailRow label={t('statement.recipient')} value={email} />
      </SummaryPanel>
    </BottomSheet>
  );
}
