import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Club, Coordinates } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ClubPhoto } from '@/components/ClubPhoto';
import { Column, Row } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CARD_PADDING, Spacing } from '@/constants/theme';
import { getLocalized, t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { formatMinutes } from '@/utils/time';

import { formatClubLocation } from '../clubText';
import { FreeTimesSkeleton } from './FreeTimes';

const PHOTO_HEIGHT = 132;
const SKELETON_COUNT = 3;

interface ClubCardProps {
  club: Club;
  origin: Coordinates | undefined;
  minShareAgorot: number | undefined;
  durationMin: number;
  onPress: () => void;
  /** The club's free times. */
  children: ReactNode;
}

export function ClubCard({
  club,
  origin,
  minShareAgorot,
  durationMin,
  onPress,
  children,
}: ClubCardProps): ReactElement {
  return (
    <ListCard>
      <View style={styles.content}>
        <Touchable onPress={onPress}>
          <ClubPhoto url={club.photoUrl} style={styles.photo} />
          <Row align="flex-start" style={styles.summary}>
            <Column isFlexible>
              <Text role="heading" variant="subheading">
                {getLocalized(club, 'name')}
              </Text>
              <Text variant="detail" color="textMuted">
                {formatClubLocation(club, origin)}
              </Text>
            </Column>
            {minShareAgorot !== undefined && (
              <Column align="flex-end">
                <Text variant="subheading" isCompact>
                  {t('clubs.priceFrom', { amount: formatMoney(minShareAgorot) })}
                </Text>
                <Text variant="caption" color="textMuted" isCompact>
                  {t('clubs.priceEach', { duration: formatMinutes(durationMin) })}
                </Text>
              </Column>
            )}
          </Row>
          <Row style={styles.badges}>
            <StatusPill
              tone="overlay"
              label={t(club.indoor ? 'clubs.setting.indoor' : 'clubs.setting.outdoor')}
            />
            {club.hasReplay && (
              <StatusPill tone="overlay" icon="videocam" label={t('clubs.replay')} />
            )}
          </Row>
        </Touchable>
        {children}
      </View>
    </ListCard>
  );
}

export function ClubListSkeleton(): ReactElement[] {
  return Array.from({ length: SKELETON_COUNT }, (_, index) => (
    <ListCard key={index}>
      <View style={styles.content}>
        <Skeleton height={PHOTO_HEIGHT} radius={0} />
        <Column gap="sm" style={styles.summary}>
          <Skeleton height={18} width="55%" />
          <Skeleton height={14} width="35%" />
        </Column>
        <FreeTimesSkeleton />
      </View>
    </ListCard>
  ));
}

const styles = StyleSheet.create({
  content: { paddingBottom: 10 },
  photo: { height: PHOTO_HEIGHT },
  badges: { position: 'absolute', top: 10, start: 10 },
  summary: { paddingHorizontal: CARD_PADDING, paddingTop: Spacing.md, paddingBottom: 6 },
});
