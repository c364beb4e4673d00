import { z } from 'zod';

import { MAXIMUM_NOTE_LENGTH } from '../../config/textLimits';
import { groupDigits } from '../../utils/format/formatNumber';
import { createAmountSchema } from '../../utils/schemas/amountSchema';
import { allowBlank, createTextSchema } from '../../utils/schemas/fieldSchemas';
import type {
  Grade,
  Inspection,
  LoanStatus,
  MediaItem,
  RcStatus,
  VehiclePart,
} from '../generatedApi';
import { VEHICLE_PARTS } from '../vehicleEnums';

/** Null or blank text means that the item was not checked. */
export const inspectionSchema = z.object({
  engineStarts: z.boolean().nullable(),
  parts: z.array(
    z.object({
      part: z.custom<VehiclePart>(),
      grade: z.custom<Grade>().nullable(),
      note: allowBlank(createTextSchema(MAXIMUM_NOTE_LENGTH)),
      mediaId: z.string().nullable(),
    }),
  ),
  rcStatus: z.custom<RcStatus>().nullable(),
  loanStatus: z.custom<LoanStatus>().nullable(),
  insuranceExpiresOn: z.string().nullable(),
  challanAmount: allowBlank(createAmountSchema({ minimum: 0 })),
  keyCount: z.number().nullable(),
});

export type InspectionValues = z.input<typeof inspectionSchema>;
export type ParsedInspection = z.output<typeof inspectionSchema>;

/** The result has an entry for every part, in the order of VEHICLE_PARTS. */
export function toInspectionValues(inspection: Inspection): InspectionValues {
  return {
    engineStarts: inspection.engineStarts ?? null,
    parts: VEHICLE_PARTS.map(part => {
      const condition = inspection.parts?.find(entry => entry.part === part);
      return {
        part,
        grade: condition?.grade ?? null,
        note: condition?.note ?? '',
        mediaId: condition?.mediaId ?? null,
      };
    }),
    rcStatus: inspection.rcStatus ?? null,
    loanStatus: inspection.loanStatus ?? null,
    insuranceExpiresOn: inspection.insuranceExpiresOn ?? null,
    challanAmount: groupDigits(inspection.challanAmount ?? ''),
    keyCount: inspection.keyCount ?? null,
  };
}

/** Omits ungraded parts, and links to photos that are no longer in media. */
export function toInspection(
  values: InspectionValues,
  media: MediaItem[],
): Inspection {
  const { parts, ...documents } = inspectionSchema.parse(values);
  return {
    ...documents,
    parts: parts.flatMap(({ part, grade, note, mediaId }) => {
      const photo = media.find(item => item.id === mediaId);
      return grade ? { part, grade, note, mediaId: photo?.id ?? null } : [];
    }),
  };
}

export function countCheckedItems({
  parts,
  challanAmount,
  ...choices
}: InspectionValues): { checkedCount: number; itemCount: number } {
  const results = [
    ...parts.map(({ grade }) => grade),
    ...Object.values(choices),
    challanAmount.trim() || null,
  ];
  return {
    checkedCount: results.filter(result => result !== null).length,
    itemCount: results.length,
  };
}
