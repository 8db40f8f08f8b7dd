import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import { getInvitationOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ClubPhoto } from '@/components/ClubPhoto';
import { EmptyState } from '@/components/EmptyState';
import { BackButton } from '@/components/Header';
import { PhotoHeader } from '@/components/PhotoHeader';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { InvitationDetails } from './InvitationDetails';
import { InvitationFooter } from './InvitationFooter';

function InvitationSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={40} width="80%" />
      <Skeleton height={80} />
      <Skeleton height={208} />
    </>
  );
}

export function InvitationScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useQuery({ ...getInvitationOptions({ path: { token } }), staleTime: 0 });
  const errorCode = getErrorCode(query.error);
  return (
    <Screen
      header={
        <PhotoHeader start={<BackButton isClose isFloating />}>
          {!query.isLoading && <ClubPhoto url={query.data?.booking.club.photoUrl} />}
        </PhotoHeader>
      }
      updatedAt={query.dataUpdatedAt}
    >
      {errorCode === 'not_found' || errorCode === 'invalid_fields' ? (
        <EmptyState
          icon="mail-open-outline"
          title={t('invitation.missingTitle')}
          message={t('invitation.missingMessage')}
          action={{ label: t('invitation.findGame'), onPress: () => openTab('/play') }}
        />
      ) : (
        <QueryState query={query} skeleton={<InvitationSkeleton />}>
          {(invitation) => (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <InvitationDetails invitation={invitation} />
              </ScrollContent>
              <InvitationFooter invitation={invitation} token={token} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
