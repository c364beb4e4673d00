import type { PartnerProfile } from '../../../src/services/generatedApi';
import { getTestTime } from '../timers';

export function buildPartner(
  overrides: Partial<PartnerProfile> = {},
): PartnerProfile {
  return {
    id: 'partner-1',
    authSubject: 'subject-1',
    fullName: 'Asha Kulkarni',
    businessName: 'Kulkarni Two Wheelers',
    phone: '9000000123',
    email: 'asha@example.com',
    city: 'Pune',
    licenceNo: 'TL-2024-00871',
    role: 'partner',
    status: 'verified',
    isEmailConfirmed: true,
    isErased: false,
    rejectionReason: null,
    suspensionReason: null,
    createdAt: getTestTime(-7_200),
    submittedAt: getTestTime(-7_200),
    removalAt: null,
    ...overrides,
  };
}

export function buildOperator(
  overrides: Partial<PartnerProfile> = {},
): PartnerProfile {
  return buildPartner({
    id: 'operator-1',
    fullName: 'Meera Nair',
    businessName: 'MotoBoli',
    email: 'operator@example.com',
    licenceNo: null,
    role: 'operator',
    ...overrides,
  });
}
