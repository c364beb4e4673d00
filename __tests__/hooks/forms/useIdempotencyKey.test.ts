import { renderHook } from '@testing-library/react-native';

import { useIdempotencyKey } from '../../../src/hooks/forms/useIdempotencyKey';

it('returns the same key for the same content across renders', () => {
  const { result, rerender } = renderHook(useIdempotencyKey);
  const firstKey = result.current.getKey({ amount: 50_000 });

  rerender(undefined);

  expect(result.current.getKey({ amount: 50_000 })).toBe(firstKey);
});

it('returns a new key when the content changes', () => {
  const { getKey } = renderHook(useIdempotencyKey).result.current;

  expect(getKey({ amount: 50_000 })).not.toBe(getKey({ amount: 51_000 }));
});

it('returns a new key after a reset', () => {
  const { getKey, resetKey } = renderHook(useIdempotencyKey).result.current;
  const firstKey = getKey({ amount: 50_000 });

  resetKey();

  expect(getKey({ amount: 50_000 })).not.toBe(firstKey);
});
