import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  /** Set inside a card, a sheet or a scrolling Screen, which already pad their content. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading or error state while it has none. */
export function QueryView<Data>({ query, isCompact = false, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} isCompact={isCompact} />
    );
  }
  return <Skeleton rowCount={isCompact ? 3 : 5} isPadded={!isCompact} />;
}
