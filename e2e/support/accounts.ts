import { randomUUID } from 'node:crypto';

import type {
  PartnerProfile,
  RegistrationRequest,
  SignInResult,
  TopUpDetail,
} from '../../src/services/generatedApi';
import type { ApiClient } from './ApiClient';

export const OPERATOR_EMAIL = 'operator@example.com';

export interface Account extends PartnerProfile {
  token: string;
  /** Calls the server as this account. */
  api: ApiClient;
}

export interface PartnerOptions extends Partial<RegistrationRequest> {
  /** Rupees in the wallet: 0, or the amount of one top-up. */
  balance?: number;
}

export function createUniqueEmail(): string {
  return `partner-${randomUUID().slice(0, 8)}@example.com`;
}

export async function getLatestCode(
  api: ApiClient,
  email: string,
): Promise<string> {
  const { code } = await api.get<{ code: string }>('/dev/codes', { email });
  return code;
}

function buildAccount(
  api: ApiClient,
  { token, partner }: SignInResult,
): Account {
  return { ...partner, token, api: api.withToken(token) };
}

async function submitLatestCode(
  api: ApiClient,
  email: string,
): Promise<Account> {
  const code = await getLatestCode(api, email);
  return buildAccount(api, await api.post('/auth/verify', { email, code }));
}

export async function signInThroughApi(
  api: ApiClient,
  email: string,
): Promise<Account> {
  await api.post('/auth/code', { email });
  return submitLatestCode(api, email);
}

/** Registers a partner, who is pending and has an unconfirmed e-mail address. */
export async function registerPartner(
  api: ApiClient,
  details: Partial<RegistrationRequest> = {},
): Promise<Account> {
  const registration: RegistrationRequest = {
    fullName: 'Meera Joshi',
    businessName: 'Joshi Motors',
    phone: '9000000123',
    email: createUniqueEmail(),
    city: 'Pune',
    ...details,
  };
  return buildAccount(api, await api.post('/partners', registration));
}

/** Creates a verified partner whose e-mail address is unconfirmed. */
export async function createUnconfirmedPartner(
  api: ApiClient,
  operator: Account,
  details?: Partial<RegistrationRequest>,
): Promise<Account> {
  const partner = await registerPartner(api, details);
  await operator.api.post(`/partners/${partner.id}/verify`);
  return partner;
}

/** Creates a top-up that stays pending. */
export function createTopUp(
  partner: Account,
  amount: number,
): Promise<TopUpDetail> {
  return partner.api.post('/top-ups', { amount });
}

export async function fundWallet(
  partner: Account,
  amount: number,
): Promise<void> {
  const { id } = await createTopUp(partner, amount);
  await partner.api.post(`/dev/payments/${id}/confirm`);
}

/** Creates a verified partner with a confirmed e-mail address and a funded wallet. */
export async function createPartner(
  api: ApiClient,
  operator: Account,
  { balance = 50_000, ...details }: PartnerOptions = {},
): Promise<Account> {
  const { email } = await createUnconfirmedPartner(api, operator, details);
  const partner = await submitLatestCode(api, email);
  if (balance > 0) {
    await fundWallet(partner, balance);
  }
  return partner;
}
