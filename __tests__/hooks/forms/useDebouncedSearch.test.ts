import { renderHook } from '@testing-library/react-native';

import {
  SEARCH_DEBOUNCE_MS,
  useDebouncedSearch,
} from '../../../src/hooks/forms/useDebouncedSearch';
import { advanceTime, installFakeTimers } from '../../support/timers';

function renderDebouncedSearch(initialText = '') {
  installFakeTimers();
  return renderHook(useDebouncedSearch, { initialProps: initialText });
}

it('keeps the old search while typing continues', async () => {
  const { result, rerender } = renderDebouncedSearch('h');

  rerender('ho');
  await advanceTime(SEARCH_DEBOUNCE_MS / 2);
  rerender('honda');
  await advanceTime(SEARCH_DEBOUNCE_MS / 2);

  expect(result.current).toBe('h');
});

it('returns the trimmed text after the delay', async () => {
  const { result, rerender } = renderDebouncedSearch();

  rerender(' honda ');
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(result.current).toBe('honda');
});

it('clears the search without a delay', () => {
  const { result, rerender } = renderDebouncedSearch('honda');

  rerender('');

  expect(result.current).toBeUndefined();
});
