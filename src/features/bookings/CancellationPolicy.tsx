import type { ReactElement } from 'react';

import { Hint } from '@/components/Notice';
import { useServerTime } from '@/hooks/useServerTime';

import { type CancellationTerms, describeCancellationTerms } from './cancellationTerms';

export function CancellationPolicy({ terms }: { terms: CancellationTerms }): ReactElement {
  const now = useServerTime();
  return <Hint icon="refresh-outline" message={describeCancellationTerms(terms, now)} />;
}
