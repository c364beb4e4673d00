import { useMediaUrl } from '../../src/hooks/useMediaUrl';
import { renderHookWithProviders } from '../support/renderWithProviders';
import { API_URL } from '../support/testContext';

it('prefixes a path with the API address', () => {
  const { result } = renderHookWithProviders(() =>
    useMediaUrl('/media/a.jpg?signature=1'),
  );

  expect(result.current).toBe(`${API_URL}/media/a.jpg?signature=1`);
});

it('returns undefined when there is no path', () => {
  const { result } = renderHookWithProviders(() => useMediaUrl(null));

  expect(result.current).toBeUndefined();
});
