import type { ReactElement } from 'react';

import { Avatar, OpenSeatAvatar } from '@/components/Avatar';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { getAvatarName, getOccupantName, type Occupant } from '@/features/bookings/shares';
import { useUserId } from '@/stores/session';

const AVATAR_SIZE = 38;

interface OccupantRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing' | 'onPress'> {
  occupant: Occupant;
}

export function OccupantRow({ occupant, ...props }: OccupantRowProps): ReactElement {
  const userId = useUserId();
  const avatarName = getAvatarName(occupant);
  const avatar =
    avatarName === null ? (
      <OpenSeatAvatar size={AVATAR_SIZE} color="textSecondary" />
    ) : (
      <Avatar name={avatarName} size={AVATAR_SIZE} />
    );
  return <ListRow leading={avatar} title={getOccupantName(occupant, userId)} {...props} />;
}
