import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

interface IdempotencyKeySource {
  /** Returns the previous key for the same requestContent, and a new key otherwise. */
  getKey: (requestContent: unknown) => string;
  /** Call after a success, so that an equal request counts as a new one. */
  resetKey: () => void;
}

export function useIdempotencyKey(): IdempotencyKeySource {
  const [keySource] = useState(createKeySource);
  return keySource;
}

function createKeySource(): IdempotencyKeySource {
  let lastRequest: { content: string; key: string } | null = null;

  return {
    getKey(requestContent) {
      const content = JSON.stringify(requestContent);
      if (lastRequest === null || lastRequest.content !== content) {
        lastRequest = { content, key: nanoid() };
      }
      return lastRequest.key;
    },
    resetKey() {
      lastRequest = null;
    },
  };
}
