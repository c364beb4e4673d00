import { useEffect, useState } from 'react';

export const SEARCH_DEBOUNCE_MS = 300;

/** Returns text, trimmed, once typing has paused. Blank text gives undefined at once. */
export function useDebouncedSearch(text: string): string | undefined {
  const search = text.trim() || undefined;
  const [debouncedSearch, setDebouncedSearch] = useState(search);

  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedSearch(search),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [search]);

  if (search === undefined && debouncedSearch !== undefined) {
    setDebouncedSearch(undefined);
  }
  return debouncedSearch;
}
