import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Column, Row } from '@/components/Layout';
import { LocationHint } from '@/components/LocationHint';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { t } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatDay } from '@/utils/time';

import { DraftNotice } from '../DraftNotice';
import type { TimeSearch } from './useTimeSearch';

interface ClubListHeaderProps {
  search: TimeSearch;
  /** The number of hidden clubs to offer an alert for. */
  fullClubCount: number;
  onCreateAlert: () => void;
}

export function ClubListHeader({
  search: { criteria, query },
  fullClubCount,
  onCreateAlert,
}: ClubListHeaderProps): ReactElement {
  return (
    <Column gap="md">
      <DraftNotice title={t('clubs.draft.title')} />
      <LocationHint />
      {query.isLoadingError && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t('clubs.timesFailed')}
          trailing={<TextLink color="error" label={t('common.retry')} onPress={query.refetch} />}
        />
      )}
      {fullClubCount > 0 && (
        <Notice
          tone="neutral"
          icon="notifications-outline"
          title={t('clubs.fullClubs', { count: fullClubCount })}
          trailing={
            <TextLink color="primaryDark" label={t('slotAlerts.create')} onPress={onCreateAlert} />
          }
        />
      )}
      <Row justify="space-between">
        <Text variant="detail" color="textMuted">
          {joinDetails(t('clubs.freeTimes'), formatDay(criteria.date))}
        </Text>
        <TextLink label={t('clubs.myAlerts')} onPress={() => router.push('/alerts')} />
      </Row>
    </Column>
  );
}
