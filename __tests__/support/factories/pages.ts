import { TEST_TIME } from '../timers';

export function buildPage<Item>(
  items: Item[] = [],
  nextCursor: string | null = null,
): { items: Item[]; nextCursor: string | null; serverTime: string } {
  return { items, nextCursor, serverTime: TEST_TIME };
}
