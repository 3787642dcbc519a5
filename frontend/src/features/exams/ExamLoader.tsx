import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';

interface ExamLoaderProps<Data> {
  query: { data: Data | null | undefined; error: Error | null; refetch: () => Promise<unknown> };
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error or missing state of an exam until there is one to show. */
export function ExamLoader<Data>({ query, children }: ExamLoaderProps<Data>) {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <QueryView query={query}>
        {() => (
          <StateView
            icon="help-circle"
            title={t('exams.missing.title')}
            message={t('exams.missing.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
