import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { NotifyPrefs } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { CARD_PADDING, Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import { formatDuration, MINUTE_MS } from '@/utils/time';

import type { ProfileFieldProps } from './useProfileForm';

const DEFAULT_REMINDER_MIN = 120;
const REMINDER_OPTIONS_MIN = [30, 60, DEFAULT_REMINDER_MIN, 24 * 60];

function formatLeadTime(minutes: number): string {
  return formatDuration(minutes * MINUTE_MS);
}

interface ReminderSettingsProps {
  value: NotifyPrefs;
  onChange: (value: NotifyPrefs) => void;
  isDisabled?: boolean;
}

export function ReminderSettings({
  value,
  onChange,
  isDisabled,
}: ReminderSettingsProps): ReactElement {
  const { gameReminderMin } = value;
  const hasGameReminder = gameReminderMin !== null;
  return (
    <ListCard>
      <Column>
        <SwitchRow
          icon="alarm-outline"
          title={t('profile.gameReminders')}
          subtitle={
            hasGameReminder
              ? t('profile.gameReminderTime', { duration: formatLeadTime(gameReminderMin) })
              : t('profile.gameRemindersOff')
          }
          isDisabled={isDisabled}
          value={hasGameReminder}
          onChange={(isOn) =>
            onChange({ ...value, gameReminderMin: isOn ? DEFAULT_REMINDER_MIN : null })
          }
        />
        {hasGameReminder && !isDisabled && (
          <Column style={styles.leadTimes}>
            <SegmentedControl
              options={REMINDER_OPTIONS_MIN.map((minutes) => ({
                value: minutes,
                label: formatLeadTime(minutes),
              }))}
              value={gameReminderMin}
              onChange={(minutes) => onChange({ ...value, gameReminderMin: minutes })}
            />
          </Column>
        )}
      </Column>
      <SwitchRow
        icon="wallet-outline"
        title={t('profile.paymentReminders')}
        subtitle={t('profile.paymentRemindersHint')}
        isDisabled={isDisabled}
        value={value.paymentReminders}
        onChange={(paymentReminders) => onChange({ ...value, paymentReminders })}
      />
    </ListCard>
  );
}

export function ReminderFields({ control }: ProfileFieldProps): ReactElement {
  const { field } = useController({ control, name: 'notifyPrefs' });
  return <ReminderSettings value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  leadTimes: { paddingHorizontal: CARD_PADDING, paddingBottom: Spacing.sm },
});
