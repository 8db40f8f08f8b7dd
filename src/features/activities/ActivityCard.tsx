import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Activity } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, Radius, Spacing } from '@/constants/theme';
import { t } from '@/i18n';

import { ActivityStatusPill } from './ActivityStatusPill';
import { ActivitySummary } from './ActivitySummary';
import { formatActivityLevels, formatRegisteredCount } from './formatting';
import { LevelMismatchText } from './LevelMismatchText';
import { hasRegisterButton, RegisterButton } from './RegisterButton';
import { useActivityStatus } from './status';

const TYPE_ICONS = { class: 'school', tournament: 'trophy' } as const;

function OccupancyMeter({ activity }: { activity: Activity }): ReactElement {
  const freeSeatCount = Math.max(activity.capacity - activity.registeredCount, 0);
  return (
    <Column gap="xs" style={styles.meter}>
      <Text variant="caption" weight="medium" color="textSecondary">
        {formatRegisteredCount(activity)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { flexGrow: activity.registeredCount }]} />
        <View style={{ flexGrow: freeSeatCount }} />
      </View>
    </Column>
  );
}

export function ActivityCard({ activity }: { activity: Activity }): ReactElement {
  const status = useActivityStatus(activity);
  const openActivity = (): void => router.push(`/activities/${activity.id}`);
  return (
    <Card>
      <Touchable onPress={openActivity} style={styles.summary}>
        <ActivitySummary activity={activity} />
        <Row isWrapping gap="xs">
          <StatusPill
            tone="neutral"
            icon={TYPE_ICONS[activity.type]}
            label={t(`activities.type.${activity.type}`)}
          />
          <StatusPill tone="neutral" label={formatActivityLevels(activity)} />
          <ActivityStatusPill activity={activity} />
        </Row>
      </Touchable>
      <Row isWrapping gap="md" justify="space-between">
        <OccupancyMeter activity={activity} />
        {hasRegisterButton(status) ? (
          <RegisterButton activity={activity} isSmall />
        ) : (
          <Button
            variant="secondary"
            isSmall
            label={t(
              activity.state === 'drawn' ? 'activities.viewBracket' : 'activities.viewDetails',
            )}
            onPress={openActivity}
          />
        )}
      </Row>
      <LevelMismatchText activity={activity} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: Spacing.md },
  meter: { flexGrow: 1, flexBasis: 80, maxWidth: 140 },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: Radius.pill,
    backgroundColor: Colors.neutralFill,
  },
  fill: { borderRadius: Radius.pill, backgroundColor: Colors.primary },
});
