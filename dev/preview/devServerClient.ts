import axios from 'axios';

/** Defined in vite.config.ts from API_PORT. */
declare const __API_URL__: string;

export const API_URL = __API_URL__;

export interface TestAccount {
  email: string;
  description: string;
}

export interface SentCode {
  email: string;
  code: string;
}

export interface DevServerState {
  accounts: TestAccount[];
  latestCode: SentCode | null;
  serverTime: string;
}

const client = axios.create({ baseURL: API_URL });

export async function fetchDevServerState(): Promise<DevServerState> {
  const [accounts, health, latestCode] = await Promise.all([
    client.get<TestAccount[]>('/dev/accounts'),
    client.get<{ serverTime: string }>('/health'),
    client.get<SentCode | null>('/dev/codes'),
  ]);
  return {
    accounts: accounts.data,
    serverTime: health.data.serverTime,
    latestCode: latestCode.data,
  };
}

/** Signs in through the real code flow and returns the session token. */
export async function createSessionToken(email: string): Promise<string> {
  await client.post('/auth/code', { email });
  const sentCode = await client.get<SentCode>('/dev/codes', {
    params: { email },
  });
  const session = await client.post<{ token: string }>('/auth/verify', {
    email,
    code: sentCode.data.code,
  });
  return session.data.token;
}

export async function advanceClock(seconds: number): Promise<void> {
  await client.post('/dev/clock/advance', { seconds });
}

export function getErrorMessage(error: unknown): string {
  return axios.isAxiosError<{ message?: string }>(error)
    ? (error.response?.data.message ?? error.message)
    : String(error);
}
