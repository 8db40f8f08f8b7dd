import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollRow } from '@/components/Chip';
import { Hint } from '@/components/Notice';
import { PlayerTile } from '@/components/PlayerTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { type PickedInvitee, pickPlayer } from './invitees';
import { usePastPartners } from './usePastPartners';

interface PastPartnersStripProps {
  excludedUserIds: string[];
  onPick: (picked: PickedInvitee) => void;
  onOpenPicker: () => void;
}

export function PastPartnersStrip({
  excludedUserIds,
  onPick,
  onOpenPicker,
}: PastPartnersStripProps): ReactElement {
  const { data: partners, isLoading } = usePastPartners(excludedUserIds);
  if (isLoading) return <Skeleton height={104} />;
  if (!partners?.length)
    return <Hint icon="link-outline" message={t('bookingSetup.openSeatHint')} />;
  return (
    <>
      <SectionHeader
        title={t('bookingSetup.pastPartners')}
        link={{ label: t('bookingSetup.contacts'), onPress: onOpenPicker }}
      />
      <ScrollRow>
        {partners.map((partner) => (
          <Touchable
            key={partner.id}
            aria-label={t('bookingSetup.invitePlayer', { name: partner.displayName })}
            isSelector
            onPress={() => onPick(pickPlayer(partner))}
            style={styles.tile}
          >
            <PlayerTile player={partner} />
          </Touchable>
        ))}
      </ScrollRow>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 64, maxWidth: 104 },
});
