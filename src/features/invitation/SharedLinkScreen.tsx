import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { SHARED_LINK_KINDS } from '@/hooks/useShareUrl';

/** Resolves a link from `useShareUrl`, whose prefix keeps it apart from the API's paths. */
export function SharedLinkScreen(): ReactElement {
  const { kind, id } = useLocalSearchParams<{ kind: string; id: string }>();
  if (!SHARED_LINK_KINDS.some((knownKind) => knownKind === kind)) return <NotFoundScreen />;
  return <Redirect href={`/${kind}/${encodeURIComponent(id)}`} />;
}
