import { i18n } from '../../locales/i18n';
import type { SaleDetail } from '../../services/generatedApi';
import { formatDateTime } from '../../utils/format/formatDate';
import { formatRupees } from '../../utils/format/formatNumber';
import type { TimelineItem } from '../ui/Timeline';

const FINAL_STEP_APPEARANCE = {
  collected: { icon: 'check', tone: 'positive' },
  forfeited: { icon: 'close', tone: 'negative' },
  refunded: { icon: 'undo-variant', tone: 'neutral' },
} as const;

const t = i18n.getFixedT(null, 'sale');

export function buildSaleSteps(
  sale: SaleDetail,
  nowMs: number,
): TimelineItem[] {
  function buildPastStep(title: string, time: string | null): TimelineItem {
    const description = time === null ? undefined : formatDateTime(time, nowMs);
    return { icon: 'check', tone: 'positive', title, description };
  }

  const { city, state } = sale.auction.vehicle;
  const wonStep = buildPastStep(t('steps.won'), sale.createdAt);
  const paidStep = buildPastStep(t('steps.paid'), sale.paidAt);
  const pastSteps = sale.paidAt === null ? [wonStep] : [wonStep, paidStep];
  const payStep: TimelineItem = {
    icon: 'cash',
    tone: 'caution',
    title: t('steps.pay'),
    description: t(
      sale.balance > 0 ? 'steps.payDescription' : 'steps.coveredByDeposit',
    ),
  };
  const collectStep: TimelineItem = {
    icon: 'key-outline',
    tone: sale.status === 'paid' ? 'caution' : 'neutral',
    title: t('steps.collect'),
    description: `${city}, ${state}`,
  };

  switch (sale.status) {
    case 'payment_due':
      return [...pastSteps, payStep, collectStep];
    case 'paid':
      return [...pastSteps, collectStep];
    default:
      return [
        ...pastSteps,
        {
          ...buildPastStep(t(`steps.${sale.status}`), sale.finishedAt),
          ...FINAL_STEP_APPEARANCE[sale.status],
        },
      ];
  }
}

/** Explains what happened to the money of a sale that did not complete. */
export function getSaleNote({
  status,
  paidAt,
  balance,
}: SaleDetail): string | null {
  if (status === 'refunded' && paidAt !== null && balance > 0) {
    return t('notes.refundedAfterPayment', { balance: formatRupees(balance) });
  }
  return status === 'refunded' || status === 'forfeited'
    ? t(`notes.${status}`)
    : null;
}
