import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { navigateBack } from '@/utils/navigation';

import { LinksStep } from './LinksStep';
import { AdditionPickerStep, ReplacementPickerStep } from './PickerSteps';
import { PlayersStep } from './PlayersStep';
import { PreviewButtons } from './PreviewButtons';
import { PreviewStep } from './PreviewStep';
import { SeatStep } from './SeatStep';
import { type ChangeDraft, type ChangeStep, listPicks, type OpenStep } from './steps';
import { getStepTitle } from './texts';
import { useChangePreview } from './useChangePreview';
import { VisibilityStep } from './VisibilityStep';

interface ChangeSheetProps {
  booking: Booking;
  step: ChangeStep;
  onOpenStep: OpenStep;
  onClose: () => void;
}

/** Every step of changing a booking, in one sheet. */
export function ChangeSheet({
  booking,
  step,
  onOpenStep,
  onClose,
}: ChangeSheetProps): ReactElement {
  const userId = useUserId();
  const draft = step.type === 'preview' ? step.draft : null;
  const preview = useChangePreview(booking.id, draft, finishChange);

  function finishChange(appliedDraft: ChangeDraft): void {
    const picks = listPicks(appliedDraft);
    if (picks.some(({ invitee }) => 'phone' in invitee)) {
      onOpenStep({ type: 'links' });
      return;
    }
    onClose();
    showToast(t(`bookingChanges.${appliedDraft.type}.done`, { count: picks.length }));
    if (appliedDraft.type === 'leave') navigateBack();
  }

  function openStep(nextStep: ChangeStep): void {
    preview.clearErrors();
    onOpenStep(nextStep);
  }

  function openPreview(nextDraft: ChangeDraft): void {
    openStep({ type: 'preview', draft: nextDraft });
  }

  function openProfile(playerId: string): void {
    onClose();
    router.push(`/players/${playerId}`);
  }

  /** The sheet stays open during the request, so that a refusal is never missed. */
  function requestClose(): void {
    if (!preview.isSubmitting) onClose();
  }

  const stepProps = { booking, onOpenStep: openStep };

  function renderStep(): ReactElement {
    switch (step.type) {
      case 'players':
        return <PlayersStep {...stepProps} onOpenProfile={openProfile} />;
      case 'seat':
        return <SeatStep {...stepProps} share={step.share} onOpenProfile={openProfile} />;
      case 'pickAddition':
        return (
          <AdditionPickerStep
            booking={booking}
            earlierPicks={step.earlierPicks}
            onPreview={openPreview}
          />
        );
      case 'pickReplacement':
        return (
          <ReplacementPickerStep booking={booking} share={step.share} onPreview={openPreview} />
        );
      case 'visibility':
        return <VisibilityStep booking={booking} onSaved={onClose} />;
      case 'links':
        return <LinksStep booking={booking} />;
      case 'preview':
        return <PreviewStep {...stepProps} draft={step.draft} preview={preview} />;
    }
  }

  return (
    <Sheet
      title={getStepTitle(step, userId)}
      onClose={requestClose}
      footer={
        draft && (
          <PreviewButtons {...stepProps} draft={draft} preview={preview} onClose={requestClose} />
        )
      }
    >
      {renderStep()}
    </Sheet>
  );
}
