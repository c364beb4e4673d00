import { EVENT_REFETCH_DELAY_MS } from '../config/network';
import { applyJitter } from '../utils/jitter';
import type { Tag } from './cacheTags';

/** Returns a function that collects tags, and passes each batch to onFlush after a delay. */
export function createTagBatcher(
  onFlush: (tags: Tag[]) => void,
): (tags: Tag[]) => void {
  const pendingTags = new Map<string, Tag>();

  function flushTags(): void {
    const tags = [...pendingTags.values()];
    pendingTags.clear();
    onFlush(tags);
  }

  return tags => {
    if (pendingTags.size === 0 && tags.length > 0) {
      setTimeout(flushTags, applyJitter(EVENT_REFETCH_DELAY_MS));
    }
    tags.forEach(tag => pendingTags.set(JSON.stringify(tag), tag));
  };
}
