import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { ActivityDetail, RosterPlayer } from '@/api/generated';
import { setTournamentPartnerMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { RadioRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useShareActivity } from '@/features/activities/useShareActivity';
import { t } from '@/i18n';
import { formatLevelLabel } from '@/utils/levels';
import { formatFullName, joinDetails } from '@/utils/text';

import { listPartnerCandidates } from './partners';

interface PartnerSheetProps {
  activity: ActivityDetail;
  user: RosterPlayer;
  onClose: () => void;
}

export function PartnerSheet({ activity, user, onClose }: PartnerSheetProps): ReactElement {
  const [partnerId, setPartnerId] = useState(user.partnerId);
  const shareActivity = useShareActivity(activity);
  const mutation = useMutation({ ...setTournamentPartnerMutation(), onSuccess: onClose });
  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('common.save')}
        requiresNetwork
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate({ path: { id: activity.id }, body: { partnerId } })}
      />
    </>
  );
  return (
    <Sheet title={t('tournaments.partner.sheetTitle')} onClose={onClose} footer={footer}>
      <Text variant="detail" color="textSecondary">
        {t('tournaments.partner.explanation')}
      </Text>
      <ListCard>
        <RadioRow
          icon="shuffle"
          title={t('tournaments.partner.byLevel')}
          subtitle={t('tournaments.partner.byLevelHint')}
          isSelected={partnerId === null}
          onPress={() => setPartnerId(null)}
        />
        {listPartnerCandidates(activity.players, user.id).map((player) => (
          <RadioRow
            key={player.id}
            leading={<Avatar name={player.displayName} size={38} />}
            title={formatFullName(player)}
            subtitle={joinDetails(
              formatLevelLabel(player.level),
              player.partnerId === user.id && t('tournaments.partner.choseYou'),
            )}
            isSelected={partnerId === player.id}
            onPress={() => setPartnerId(player.id)}
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('activities.invite')}
        onPress={shareActivity}
      />
    </Sheet>
  );
}
