import type { ReactElement } from 'react';

import { listResultsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { SectionHeader } from '@/components/SectionHeader';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';

import { ResultCard } from './ResultCard';

const MAX_REQUEST_COUNT = 3;

/** The latest results that wait for the user's confirmation. */
export function ResultRequests(): ReactElement | null {
  const { data } = useScreenQuery(
    listResultsOptions({ query: { scope: 'awaiting_review', limit: MAX_REQUEST_COUNT } }),
  );
  if (!data?.items.length) return null;
  return (
    <>
      <SectionHeader title={t('results.requestsTitle')} />
      {data.items.map((result) => (
        <ResultCard key={result.id} result={result} />
      ))}
    </>
  );
}
