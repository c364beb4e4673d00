import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerContact } from '../../services/generatedApi';
import { formatPhone } from '../../utils/format/formatPhone';
import { DetailRow } from '../ui/DetailRow';
import { SummaryPanel } from '../ui/SummaryPanel';

interface WinnerPanelProps {
  winner: PartnerContact;
}

export function WinnerPanel({ winner }: WinnerPanelProps): ReactElement {
  const { t } = useTranslation('listing');

  return (
    <SummaryPanel>
      <DetailRow
        label={t('card.winner')}
        value={winner.isErased ? t('card.erasedWinner') : winner.businessName}
      />
      {!winner.isErased && (
        <>
          <DetailRow label={t('card.contact')} value={winner.fullName} />
          <DetailRow
            label={t('card.phone')}
            value={formatPhone(winner.phone)}
            selectable
          />
          <DetailRow label={t('card.email')} value={winner.email} selectable />
        </>
      )}
    </SummaryPanel>
  );
}
