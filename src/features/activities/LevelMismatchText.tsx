import type { ReactElement } from 'react';

import type { Activity } from '@/api/generated';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { formatLevel, formatLevelRange } from '@/utils/levels';

import { useActivityStatus } from './status';

interface LevelMismatchTextProps {
  activity: Activity;
  isCentered?: boolean;
}

/** Says why Register is disabled, if the user's level is the reason. */
export function LevelMismatchText({
  activity,
  isCentered,
}: LevelMismatchTextProps): ReactElement | null {
  const { data: profile } = useProfile();
  const status = useActivityStatus(activity);
  if (!profile || status !== 'levelMismatch') return null;
  return (
    <Text variant="caption" color="warningText" isCentered={isCentered}>
      {t('activities.levelMismatch', {
        range: formatLevelRange(activity),
        level: formatLevel(profile.level),
      })}
    </Text>
  );
}
