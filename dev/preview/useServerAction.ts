import { useState, useTransition } from 'react';

import { getErrorMessage } from './devServerClient';

interface ServerAction {
  runAction: (action: () => Promise<void>) => void;
  isPending: boolean;
  errorMessage: string | null;
}

export function useServerAction(): ServerAction {
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(action: () => Promise<void>): void {
    setErrorMessage(null);
    startTransition(() =>
      action().catch(error => setErrorMessage(getErrorMessage(error))),
    );
  }

  return { runAction, isPending, errorMessage };
}
