import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Partner } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius } from '@/constants/theme';
import { t } from '@/i18n';
import { formatLevelLabel } from '@/utils/levels';
import { formatFullName, joinDetails } from '@/utils/text';

import { describeDistance, describeSharedTimes } from './matchReasons';
import { PartnerActions } from './PartnerActions';
import { ScoreRing } from './ScoreRing';

const AVATAR_SIZE = 48;

export function PartnerCard({ partner }: { partner: Partner }): ReactElement {
  const level = formatLevelLabel(partner.level);
  return (
    <Card>
      <Touchable onPress={() => router.push(`/players/${partner.userId}`)} style={styles.summary}>
        <Row gap="md">
          <Avatar name={partner.displayName} size={AVATAR_SIZE} />
          <Column isFlexible>
            <Text variant="subheading">{formatFullName(partner)}</Text>
            <Text variant="detail" color="textMuted">
              {joinDetails(level, describeDistance(partner.distanceKm))}
            </Text>
          </Column>
          <ScoreRing score={partner.score} />
        </Row>
        <Row isWrapping gap="xs">
          <StatusPill
            icon="time-outline"
            tone={partner.sharedMinutes > 0 ? 'success' : 'neutral'}
            label={describeSharedTimes(partner.sharedAvailability)}
          />
          <StatusPill tone="neutral" label={t(`common.style.${partner.style}`)} />
          <StatusPill tone="neutral" label={t(`common.side.${partner.side}`)} />
        </Row>
      </Touchable>
      <PartnerActions player={{ ...partner, id: partner.userId }} match={partner} isSmall />
    </Card>
  );
}

export function PartnerListSkeleton(): ReactElement[] {
  const circle = <Skeleton height={AVATAR_SIZE} width={AVATAR_SIZE} radius={Radius.pill} />;
  return Array.from({ length: 4 }, (_, index) => (
    <Card key={index}>
      <Row gap="md">
        {circle}
        <Column isFlexible gap="sm">
          <Skeleton height={16} width="50%" />
          <Skeleton height={12} width="75%" />
        </Column>
        {circle}
      </Row>
      <Skeleton height={22} width="80%" />
      <Skeleton height={40} radius={Radius.sm} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
});
