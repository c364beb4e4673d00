import { i18n } from '../../locales/i18n';
import type {
  Grade,
  Inspection,
  VehiclePart,
} from '../../services/generatedApi';
import { VEHICLE_PARTS } from '../../services/vehicleEnums';

const t = i18n.getFixedT(null, 'inspection');

export type Severity = Grade | 'unchecked';

export interface Finding {
  label: string;
  severity: Severity;
  result: string;
  note?: string | null;
  mediaId?: string | null;
}

const MINIMUM_SUMMARY_LENGTH = 3;
const SEVERITY_ORDER: Severity[] = ['poor', 'fair', 'unchecked', 'good'];

export function isChecked({ severity }: Finding): boolean {
  return severity !== 'unchecked';
}

/** Keeps every problem of sortedFindings, and fills a short list with good findings. */
export function summarizeFindings(sortedFindings: Finding[]): Finding[] {
  return sortedFindings
    .filter(isChecked)
    .filter(
      ({ severity }, index) =>
        severity !== 'good' || index < MINIMUM_SUMMARY_LENGTH,
    );
}

export function sortBySeverity(findings: Finding[]): Finding[] {
  return [...findings].sort(
    (first, second) =>
      SEVERITY_ORDER.indexOf(first.severity) -
      SEVERITY_ORDER.indexOf(second.severity),
  );
}

/** Returns a finding for the engine start and for every part, problems first. */
export function getConditionFindings(inspection: Inspection): Finding[] {
  return sortBySeverity([
    getEngineStartFinding(inspection),
    ...VEHICLE_PARTS.map(part => getPartFinding(inspection, part)),
  ]);
}

export function createUncheckedFinding(label: string): Finding {
  return { label, severity: 'unchecked', result: t('notChecked') };
}

function getEngineStartFinding({ engineStarts = null }: Inspection): Finding {
  const label = t('engineStarts.label');
  if (engineStarts === null) {
    return createUncheckedFinding(label);
  }
  return engineStarts
    ? { label, severity: 'good', result: t('engineStarts.yes') }
    : { label, severity: 'poor', result: t('engineStarts.no') };
}

function getPartFinding({ parts }: Inspection, part: VehiclePart): Finding {
  const label = t(`parts.${part}`);
  const condition = parts?.find(item => item.part === part);
  if (!condition) {
    return createUncheckedFinding(label);
  }
  const { grade, note, mediaId } = condition;
  return {
    label,
    severity: grade,
    result: t(`grades.${grade}`),
    note,
    mediaId,
  };
}
