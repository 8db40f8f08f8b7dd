import type { ReactElement } from 'react';

import type { Activity } from '@/api/generated';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { getLocalized, t } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatDayTime } from '@/utils/time';

import { ActivityStatusPill } from './ActivityStatusPill';
import { formatActivityLevels, formatFee, formatRegisteredCount } from './formatting';

export function ActivityHero({ activity }: { activity: Activity }): ReactElement {
  const { registration } = activity;
  const { feeAgorot } =
    registration && registration.state !== 'cancelled' ? registration : activity;
  return (
    <HeroCard>
      <Row isWrapping justify="space-between">
        <Text variant="label" color="accent">
          {joinDetails(
            t(`activities.format.${activity.type}.name`),
            formatActivityLevels(activity),
          )}
        </Text>
        <ActivityStatusPill activity={activity} isOnHero />
      </Row>
      <Column>
        <Text role="heading" variant="title" color="textInverse">
          {getLocalized(activity, 'title')}
        </Text>
        <Text variant="detail" color="textInverse">
          {joinDetails(formatDayTime(activity.start), getLocalized(activity.club, 'name'))}
        </Text>
      </Column>
      <Row isWrapping justify="space-between">
        <Row>
          <Icon name="people" size={18} color="textInverse" />
          <Text variant="detail" color="textInverse">
            {formatRegisteredCount(activity)}
          </Text>
        </Row>
        <Text variant="label" color="textInverse">
          {formatFee(feeAgorot)}
        </Text>
      </Row>
    </HeroCard>
  );
}
