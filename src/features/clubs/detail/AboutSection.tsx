import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Club } from '@/api/generated';
import { Card, ListCard } from '@/components/Card';
import { ScrollRow } from '@/components/Chip';
import { ClubPhoto } from '@/components/ClubPhoto';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Radius } from '@/constants/theme';
import { describeCancellationPolicy } from '@/features/bookings/cancellationTerms';
import { ClubLocationMap } from '@/features/map/ClubLocationMap';
import { getLocalized, t } from '@/i18n';
import { isolateLtr, joinDetails } from '@/utils/text';

import { formatCourtCount } from '../clubText';

export function AboutSection({ club }: { club: Club }): ReactElement {
  return (
    <ScrollContent>
      <ClubLocationMap club={club} />
      <ListCard>
        <ListRow
          icon="location"
          title={getLocalized(club, 'address')}
          subtitle={getLocalized(club, 'city')}
        />
        {club.phone ? (
          <ListRow icon="call" title={isolateLtr(club.phone)} subtitle={t('clubs.about.phone')} />
        ) : null}
        <ListRow
          icon="tennisball"
          title={formatCourtCount(club)}
          subtitle={joinDetails(...club.courts.map((court) => getLocalized(court, 'name')))}
        />
        {club.hasReplay && (
          <ListRow icon="videocam" title={t('clubs.replay')} subtitle={t('clubs.about.replay')} />
        )}
      </ListCard>
      <SectionHeader title={t('clubs.about.policy')} />
      <Card>
        {describeCancellationPolicy(club.cancellationTiers).map((sentence) => (
          <Text key={sentence} variant="detail" color="textSecondary">
            {sentence}
          </Text>
        ))}
      </Card>
      {club.photoUrls.length > 0 && (
        <>
          <SectionHeader title={t('clubs.about.photos')} />
          <ScrollRow>
            {club.photoUrls.map((url, index) => (
              <ClubPhoto key={index} url={url} style={styles.photo} />
            ))}
          </ScrollRow>
        </>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  photo: { width: 260, height: 170, borderRadius: Radius.md },
});
