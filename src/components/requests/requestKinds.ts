import type { QueueCounts } from '../../services/generatedApi';

export const REQUEST_KINDS = [
  'bankTransfers',
  'withdrawals',
  'sales',
  'deletions',
] as const;

export type RequestKind = (typeof REQUEST_KINDS)[number];

export function countRequests(counts: QueueCounts): number {
  return REQUEST_KINDS.reduce((sum, kind) => sum + counts[kind], 0);
}

/** Returns the first kind whose queue is not empty, and otherwise the first kind. */
export function getInitialRequestKind(counts?: QueueCounts): RequestKind {
  return REQUEST_KINDS.find(kind => counts?.[kind]) ?? REQUEST_KINDS[0];
}
