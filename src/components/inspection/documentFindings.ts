import { i18n } from '../../locales/i18n';
import type {
  Grade,
  Inspection,
  LoanStatus,
  RcStatus,
} from '../../services/generatedApi';
import {
  formatDate,
  toIndianTime,
  type Timestamp,
} from '../../utils/format/formatDate';
import { formatRupees } from '../../utils/format/formatNumber';
import {
  createUncheckedFinding,
  sortBySeverity,
  type Finding,
} from './inspectionFindings';

const t = i18n.getFixedT(null, 'inspection');

const RC_SEVERITIES: Record<RcStatus, Grade> = {
  original: 'good',
  duplicate: 'fair',
  missing: 'poor',
};
const LOAN_SEVERITIES: Record<LoanStatus, Grade> = {
  none: 'good',
  noc_available: 'good',
  noc_pending: 'fair',
  active: 'poor',
};

/** Returns a finding for every document, problems first. */
export function getDocumentFindings(
  inspection: Inspection,
  now: Timestamp,
): Finding[] {
  return sortBySeverity([
    getRcFinding(inspection),
    getLoanFinding(inspection),
    getInsuranceFinding(inspection, now),
    getChallanFinding(inspection),
    getKeyFinding(inspection),
  ]);
}

function getRcFinding({ rcStatus }: Inspection): Finding {
  const label = t('documents.rc');
  if (!rcStatus) {
    return createUncheckedFinding(label);
  }
  const result = t(`rcStatus.${rcStatus}`);
  return { label, severity: RC_SEVERITIES[rcStatus], result };
}

function getLoanFinding({ loanStatus }: Inspection): Finding {
  const label = t('documents.loan');
  if (!loanStatus) {
    return createUncheckedFinding(label);
  }
  const result = t(`loanStatus.${loanStatus}`);
  return { label, severity: LOAN_SEVERITIES[loanStatus], result };
}

function getInsuranceFinding(
  { insuranceExpiresOn }: Inspection,
  now: Timestamp,
): Finding {
  const label = t('documents.insurance');
  if (!insuranceExpiresOn) {
    return createUncheckedFinding(label);
  }
  // A date without a time parses as midnight UTC, which is the same day in India.
  const expiryMs = Date.parse(insuranceExpiresOn);
  const date = formatDate(expiryMs);
  const isExpired = toIndianTime(now).isAfter(expiryMs, 'day');
  return {
    label,
    severity: isExpired ? 'fair' : 'good',
    result: t(isExpired ? 'insurance.expired' : 'insurance.valid'),
    note: t(isExpired ? 'insurance.expiredOn' : 'insurance.validUntil', {
      date,
    }),
  };
}

function getChallanFinding({ challanAmount = null }: Inspection): Finding {
  const label = t('documents.challans');
  if (challanAmount === null) {
    return createUncheckedFinding(label);
  }
  const amount = formatRupees(challanAmount);
  return challanAmount === 0
    ? { label, severity: 'good', result: t('challans.none') }
    : { label, severity: 'fair', result: t('challans.pending', { amount }) };
}

function getKeyFinding({ keyCount = null }: Inspection): Finding {
  const label = t('documents.keys');
  if (keyCount === null) {
    return createUncheckedFinding(label);
  }
  if (keyCount === 0) {
    return { label, severity: 'poor', result: t('keys.none') };
  }
  const result = t('keys.count', { count: keyCount });
  return { label, severity: keyCount === 1 ? 'fair' : 'good', result };
}
