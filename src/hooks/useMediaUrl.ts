import { createContext, useContext } from 'react';

export const ApiUrlContext = createContext('');

/** Returns the absolute form of a media URL, which the API sends as a path. */
export function useMediaUrl(path: string): string;
export function useMediaUrl(path?: string | null): string | undefined;
export function useMediaUrl(path?: string | null): string | undefined {
  const apiUrl = useContext(ApiUrlContext);
  return typeof path === 'string' ? `${apiUrl}${path}` : undefined;
}
