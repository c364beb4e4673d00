import type { ReactElement, ReactNode } from 'react';

import { useQueryFreshness } from '../../hooks/queries/useQueryFreshness';
import type { QueryResult } from '../../services/queryResult';
import { QueryFallback } from './QueryFallback';
import { StaleMarker } from './StaleMarker';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** Shows an error as a banner, for a query that fills only part of a screen. */
  isCompact?: boolean;
  /** False lets the content render StaleMarker in a position of its own. */
  hasStaleMarker?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders every state of a query for a single resource. */
export function QueryView<Data>({
  query,
  skeleton,
  isCompact,
  hasStaleMarker = true,
  children,
}: QueryViewProps<Data>): ReactElement {
  useQueryFreshness(query);

  if (query.currentData === undefined) {
    return (
      <QueryFallback query={query} skeleton={skeleton} isCompact={isCompact} />
    );
  }
  return (
    <>
      {hasStaleMarker && <StaleMarker query={query} />}
      {children(query.currentData)}
    </>
  );
}
