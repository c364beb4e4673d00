import { renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from '../../../src/hooks/forms/useDebouncedValue';
import { advanceTime, installFakeTimers } from '../../support/timers';

function renderDebouncedValue() {
  installFakeTimers();
  return renderHook((text: string) => useDebouncedValue(text, 1_000), {
    initialProps: '',
  });
}

it('keeps the old value while changes continue', async () => {
  const { result, rerender } = renderDebouncedValue();

  rerender('ho');
  await advanceTime(600);
  rerender('honda');
  await advanceTime(600);

  expect(result.current).toBe('');
});

it('returns the new value after the delay', async () => {
  const { result, rerender } = renderDebouncedValue();

  rerender('honda');
  await advanceTime(1_000);

  expect(result.current).toBe('honda');
});
