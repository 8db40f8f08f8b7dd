import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PlayerSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatLevelLabel } from '@/utils/levels';
import { formatFirstName, formatFullName, joinDetails } from '@/utils/text';

interface RosterRowProps {
  player: PlayerSummary;
  partner?: PlayerSummary;
}

export function RosterRow({ player, partner }: RosterRowProps): ReactElement {
  const isUser = player.id === useUserId();
  const hasProfile = !isUser && player.displayName !== '';
  return (
    <ListRow
      leading={<Avatar name={player.displayName} />}
      title={formatFullName(player)}
      subtitle={joinDetails(
        formatLevelLabel(player.level),
        partner && t('activities.roster.pairedWith', { name: formatFirstName(partner) }),
      )}
      trailing={isUser ? <StatusPill label={t('common.you')} /> : undefined}
      onPress={hasProfile ? () => router.push(`/players/${player.id}`) : undefined}
    />
  );
}
