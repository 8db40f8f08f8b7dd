import type { ReactElement } from 'react';

import { getErrorMessage, getInvalidFields } from '@/api/errors';
import type { Booking } from '@/api/generated';
import { ErrorNotice, Hint } from '@/components/Notice';
import { pickPhone } from '@/features/bookingSetup/invitees';
import { PhoneInviteeForm } from '@/features/bookingSetup/PhoneInviteeForm';
import { t } from '@/i18n';

import { QuoteFigures } from './QuoteFigures';
import { SheetQueryState } from './SheetQueryState';
import type { ChangeDraft, OpenStep } from './steps';
import type { ChangePreview } from './useChangePreview';

export interface PreviewProps {
  booking: Booking;
  draft: ChangeDraft;
  preview: ChangePreview;
  onOpenStep: OpenStep;
}

export function PreviewStep({ booking, draft, preview, onOpenStep }: PreviewProps): ReactElement {
  const { refusal } = preview;
  const isPhoneRefused = getInvalidFields(refusal).some((field) => field.endsWith('.phone'));
  if (isPhoneRefused && 'pick' in draft && 'phone' in draft.pick.invitee) {
    return (
      <PhoneInviteeForm
        initialInvitee={draft.pick.invitee}
        phoneError={getErrorMessage(refusal)}
        submitLabel={t('common.continue')}
        onSubmit={(invitee) =>
          onOpenStep({ type: 'preview', draft: { ...draft, pick: pickPhone(invitee) } })
        }
      />
    );
  }
  if (refusal) {
    return (
      <>
        <ErrorNotice error={refusal} />
        <Hint icon="shield-checkmark-outline" message={t('bookingChanges.nothingChanged')} />
      </>
    );
  }
  return (
    <SheetQueryState query={preview.quoteQuery}>
      {(quote) => (
        <>
          <ErrorNotice error={preview.retryableError} />
          <QuoteFigures booking={booking} quote={quote} />
        </>
      )}
    </SheetQueryState>
  );
}
