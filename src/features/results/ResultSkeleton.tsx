import type { ReactElement } from 'react';

import { ListSkeleton, Skeleton } from '@/components/Skeleton';

export function ResultSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <Skeleton height={180} />
      <Skeleton height={56} />
    </>
  );
}
