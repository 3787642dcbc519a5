import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { invalidateDatabaseQueries } from './queries';
import { usePagedQuery } from './usePagedQuery';

const ROWS = Array.from({ length: 70 }, (_, index) => index);

async function renderFirstPage() {
  const queryClient = new QueryClient();
  function Providers({ children }: PropsWithChildren) {
    return (
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>{children}</NavigationContainer>
      </QueryClientProvider>
    );
  }
  const { result } = renderHook(
    () => usePagedQuery(['rows'], async (offset) => ROWS.slice(offset, offset + 50)),
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current.query.data).toHaveLength(50));
  return { result, queryClient };
}

it('appends the next page when the list reaches its end', async () => {
  const { result } = await renderFirstPage();
  act(() => result.current.loadNextPage());
  await waitFor(() => expect(result.current.query.data).toHaveLength(70));
});

it('reads the next page even if a write cancels the first attempt', async () => {
  const { result, queryClient } = await renderFirstPage();
  act(() => result.current.loadNextPage());
  await act(() => invalidateDatabaseQueries(queryClient));
  await waitFor(() => expect(result.current.query.data).toHaveLength(70));
});
