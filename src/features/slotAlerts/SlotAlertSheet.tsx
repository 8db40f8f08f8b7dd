import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getErrorCode } from '@/api/errors';
import type { Club, Court } from '@/api/generated';
import { createSlotAlertMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { type SlotCriteria, WINDOW_STEP_MIN } from '@/features/clubs/timeWindow';
import { TimeWindowField } from '@/features/clubs/TimeWindowField';
import { PushPermissionPrompt } from '@/features/notifications/PushPermissionPrompt';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';

import { AlertRow } from './AlertRow';
import { ClubChecklist } from './ClubChecklist';

const MAX_CLUBS_PER_ALERT = 10;
const PRESELECTED_CLUB_COUNT = 3;

interface SlotAlertSheetProps {
  /** The user can narrow its time window. */
  criteria: SlotCriteria;
  /** The clubs to choose from, the nearest first. */
  clubs: Club[];
  /** Defaults to any court. */
  court?: Court;
  onClose: () => void;
}

export function SlotAlertSheet({
  criteria,
  clubs,
  court,
  onClose,
}: SlotAlertSheetProps): ReactElement {
  const [window, setWindow] = useState({ fromMin: criteria.fromMin, toMin: criteria.toMin });
  const [clubIds, setClubIds] = useState(
    clubs.slice(0, PRESELECTED_CLUB_COUNT).map((club) => club.id),
  );
  const mutation = useMutation({
    ...createSlotAlertMutation(),
    meta: { invalidatedTags: ['slot_alerts', 'availability'] },
    onSuccess() {
      onClose();
      showToast(t('slotAlerts.created'));
    },
  });
  const selectedClubs = clubs.filter((club) => clubIds.includes(club.id));
  const body = { ...criteria, ...window, clubIds, courtId: court?.courtId };

  function openAlertList(): void {
    onClose();
    router.push('/alerts');
  }

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      {getErrorCode(mutation.error) === 'too_many_slot_alerts' ? (
        <Button variant="secondary" label={t('slotAlerts.manage')} onPress={openAlertList} />
      ) : (
        <Button
          icon="notifications"
          label={t('slotAlerts.confirm')}
          requiresNetwork
          isDisabled={clubIds.length === 0}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ body })}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('slotAlerts.sheetTitle')} onClose={onClose} footer={footer}>
      <Text variant="detail" color="textMuted">
        {t('slotAlerts.explanation')}
      </Text>
      <AlertRow alert={{ ...body, clubs: selectedClubs, court: court ?? null }} />
      {criteria.toMin - criteria.fromMin > WINDOW_STEP_MIN && (
        <TimeWindowField value={window} bounds={criteria} onChange={setWindow} />
      )}
      {clubs.length > 1 && (
        <ClubChecklist
          clubs={clubs.slice(0, MAX_CLUBS_PER_ALERT)}
          selectedIds={clubIds}
          onChange={setClubIds}
        />
      )}
      <PushPermissionPrompt message={t('slotAlerts.pushPrompt')} isDenialShown />
    </Sheet>
  );
}
