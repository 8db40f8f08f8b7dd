import type { ReactElement } from 'react';

import type { Activity } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { getLocalized } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatTime } from '@/utils/time';

export function ActivitySummary({ activity }: { activity: Activity }): ReactElement {
  const distance = useDistanceLabel(activity.club);
  return (
    <Row gap="md">
      <DateTile date={activity.start} />
      <Column isFlexible>
        <Text variant="subheading">{getLocalized(activity, 'title')}</Text>
        <Text variant="detail" color="textMuted">
          {joinDetails(formatTime(activity.start), getLocalized(activity.club, 'name'), distance)}
        </Text>
      </Column>
    </Row>
  );
}
