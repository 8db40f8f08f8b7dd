import type { ReactElement } from 'react';

import type { Profile } from '@/api/generated';
import { Column } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { Radius } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';

export function ProfileLoader({
  children,
}: {
  children: (profile: Profile) => ReactElement;
}): ReactElement {
  const query = useProfile();
  const skeleton = (
    <>
      <Column align="center">
        <Skeleton height={80} width={80} radius={Radius.pill} />
      </Column>
      <Skeleton height={16} width="30%" />
      <Skeleton height={52} />
      <Skeleton height={16} width="30%" />
      <Skeleton height={60} />
    </>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {children}
    </QueryState>
  );
}
