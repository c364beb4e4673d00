import { useEffect, useRef } from 'react';

/** Calls refetch when value changes, for a query that depends on another's polled data. */
export function useRefetchOnChange(
  value: unknown,
  refetch: () => unknown,
): void {
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (value !== previousValueRef.current) {
      previousValueRef.current = value;
      refetch();
    }
  }, [refetch, value]);
}
