import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { getSeatTitle } from '@/features/bookings/shares';
import { countVacancies } from '@/features/bookings/status';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';

import type { PreviewProps } from './PreviewStep';
import { type ChangeDraft, type ChangeStep, listPicks } from './steps';

function findPickerStep(draft: ChangeDraft): ChangeStep | null {
  if (draft.type === 'add') return { type: 'pickAddition', earlierPicks: draft.earlierPicks };
  return draft.type === 'replace' ? { type: 'pickReplacement', share: draft.share } : null;
}

export function PreviewButtons({
  booking,
  draft,
  preview,
  onOpenStep,
  onClose,
}: PreviewProps & { onClose: () => void }): ReactElement | null {
  const userId = useUserId();
  if (preview.refusal) {
    const pickerStep = findPickerStep(draft);
    return pickerStep ? (
      <Button
        variant="secondary"
        label={t('bookingChanges.pickAgain')}
        onPress={() => onOpenStep(pickerStep)}
      />
    ) : (
      <Button variant="secondary" label={t('bookingChanges.backToGame')} onPress={onClose} />
    );
  }
  if (!preview.quoteQuery.data) return null;
  const picks = listPicks(draft);
  return (
    <>
      {draft.type === 'remove' && draft.share.seatState !== 'open' && (
        <Button
          label={t('bookingChanges.replaceInstead', { name: getSeatTitle(draft.share, userId) })}
          isDisabled={preview.isSubmitting}
          onPress={() => onOpenStep({ type: 'pickReplacement', share: draft.share })}
        />
      )}
      <Button
        variant={picks.length > 0 ? 'primary' : 'destructive'}
        label={t(`bookingChanges.${draft.type}.confirm`, { count: picks.length })}
        requiresNetwork
        isLoading={preview.isSubmitting}
        onPress={preview.confirmChange}
      />
      {draft.type === 'add' && picks.length < countVacancies(booking) && (
        <Button
          variant="secondary"
          icon="person-add"
          label={t('bookingChanges.addAnother')}
          isDisabled={preview.isSubmitting}
          onPress={() => onOpenStep({ type: 'pickAddition', earlierPicks: picks })}
        />
      )}
      {(draft.type === 'leave' || draft.type === 'cancel') && (
        <Button
          variant="plain"
          label={t(`bookingChanges.${draft.type}.dismiss`)}
          onPress={onClose}
        />
      )}
    </>
  );
}
