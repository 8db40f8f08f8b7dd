import type { ReactElement } from 'react';

import type { Activity } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useOrigin } from '@/hooks/useOrigin';
import { getLocalized } from '@/i18n';
import { formatDistance, getDistanceKm } from '@/utils/distance';
import { joinDetails } from '@/utils/text';
import { formatTime } from '@/utils/time';

export function ActivitySummary({ activity }: { activity: Activity }): ReactElement {
  const { origin } = useOrigin();
  return (
    <Row gap="md">
      <DateTile date={activity.start} />
      <Column isFlexible>
        <Text variant="subheading">{getLocalized(activity, 'title')}</Text>
        <Text variant="detail" color="textMuted">
          {joinDetails(
            formatTime(activity.start),
            getLocalized(activity.club, 'name'),
            origin && formatDistance(getDistanceKm(origin, activity.club)),
          )}
        </Text>
      </Column>
    </Row>
  );
}
