import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { ActivityDetail, RosterPlayer } from '@/api/generated';
import { setTournamentPartnerMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Avatar, OpenSeatAvatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';
import { formatLevelLabel } from '@/utils/levels';
import { formatFirstName } from '@/utils/text';

import { PartnerSheet } from './PartnerSheet';

interface PartnerRequestRowProps {
  activityId: string;
  requester: RosterPlayer;
}

function PartnerRequestRow({ activityId, requester }: PartnerRequestRowProps): ReactElement {
  const mutation = useMutation({
    ...setTournamentPartnerMutation(),
    onError: showErrorToast,
  });
  return (
    <ListRow
      leading={<Avatar name={requester.displayName} />}
      title={t('tournaments.partner.request', { name: formatFirstName(requester) })}
      subtitle={formatLevelLabel(requester.level)}
      trailing={
        <Button
          isSmall
          label={t('tournaments.partner.accept')}
          requiresNetwork
          isLoading={mutation.isPending}
          onPress={() =>
            mutation.mutate({ path: { id: activityId }, body: { partnerId: requester.id } })
          }
        />
      }
    />
  );
}

/** The user's choice of partner and the requests to them. Renders nothing unless they have paid. */
export function PartnerCard({ activity }: { activity: ActivityDetail }): ReactElement | null {
  const userId = useUserId();
  const [isChoosing, setIsChoosing] = useState(false);
  const user = activity.players.find((player) => player.id === userId);
  if (!user) return null;
  const partner = activity.players.find((player) => player.id === user.partnerId);
  const isPaired = partner?.partnerId === userId;
  const requesters = isPaired
    ? []
    : activity.players.filter((player) => player.partnerId === userId);
  const unpairedState = partner ? 'waiting' : 'none';
  const state = isPaired ? 'paired' : unpairedState;
  return (
    <>
      <ListCard>
        <ListRow
          leading={partner ? <Avatar name={partner.displayName} /> : <OpenSeatAvatar />}
          title={t(`tournaments.partner.${state}.title`, {
            name: partner && formatFirstName(partner),
          })}
          subtitle={t(`tournaments.partner.${state}.hint`)}
          onPress={() => setIsChoosing(true)}
        />
        {requesters.map((requester) => (
          <PartnerRequestRow key={requester.id} activityId={activity.id} requester={requester} />
        ))}
      </ListCard>
      {isChoosing && (
        <PartnerSheet activity={activity} user={user} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
