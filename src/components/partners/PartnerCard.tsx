import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerProfile } from '../../services/generatedApi';
import { formatDate } from '../../utils/format/formatDate';
import { AgeBadge } from '../queues/AgeBadge';
import { ContactRows } from '../queues/ContactRows';
import { QueueCard } from '../queues/QueueCard';
import { Banner } from '../ui/Banner';
import { DetailRow } from '../ui/DetailRow';
import { SummaryPanel } from '../ui/SummaryPanel';
import { Text } from '../ui/Text';
import { EmailStatusRow } from './EmailStatusRow';
import type { PartnerDialogAction } from './PartnerDialog';
import { usePartnerActions } from './usePartnerActions';

interface PartnerCardProps {
  partner: PartnerProfile;
  onAction: (action: PartnerDialogAction, partner: PartnerProfile) => void;
}

export function PartnerCard({
  partner,
  onAction,
}: PartnerCardProps): ReactElement {
  const { t } = useTranslation('operator', { keyPrefix: 'card' });
  const actions = usePartnerActions(partner, action =>
    onAction(action, partner),
  );
  const reason = partner.suspensionReason ?? partner.rejectionReason;

  return (
    <QueueCard
      partner={partner}
      badge={
        partner.status === 'pending' && (
          <AgeBadge queuedAt={partner.submittedAt} />
        )
      }
      actions={actions}
    >
      <SummaryPanel>
        <DetailRow
          label={t('licence')}
          value={partner.licenceNo ?? t('notGiven')}
          selectable
        />
        <ContactRows partner={partner} />
        <EmailStatusRow
          isConfirmed={partner.isEmailConfirmed}
          onCorrect={() => onAction('correctEmail', partner)}
        />
      </SummaryPanel>
      {reason !== null && (
        <Text variant="small" tone="muted">
          {t('reason', { reason })}
        </Text>
      )}
      {partner.removalAt !== null && (
        <Banner
          tone="brand"
          icon="delete-clock-outline"
          message={t('removal', { date: formatDate(partner.removalAt) })}
        />
      )}
    </QueueCard>
  );
}
