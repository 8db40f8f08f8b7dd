import type { ReactElement } from 'react';

import { getErrorCode, isRefusal } from '@/api/errors';
import type { SlotQuote } from '@/api/generated';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { ErrorNotice, Notice } from '@/components/Notice';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

import type { BookingSubmission } from './useCreateBooking';

const NON_BREAKING_SEPARATOR = '\u00a0·\u00a0';

interface SubmissionProps {
  quote: SlotQuote;
  submission: BookingSubmission;
}

function SubmissionNotice({ quote, submission }: SubmissionProps): ReactElement {
  const { priceAgorot } = quote.slot;
  const { error, submittedPriceAgorot = priceAgorot } = submission;
  if (getErrorCode(error) === 'price_changed' && submittedPriceAgorot !== priceAgorot) {
    return (
      <Notice
        icon="pricetag-outline"
        title={t('bookingSetup.priceChanged', { price: formatMoney(priceAgorot) })}
        message={t('bookingSetup.priceChangedHint', { price: formatMoney(submittedPriceAgorot) })}
      />
    );
  }
  if (error && !isRefusal(error)) {
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={t('bookingSetup.outcomeUnknown')}
        message={t('bookingSetup.outcomeUnknownHint')}
      />
    );
  }
  return <ErrorNotice error={error} />;
}

export function ConfirmFooter({
  quote,
  submission,
  onConfirm,
}: SubmissionProps & { onConfirm: () => void }): ReactElement {
  const [ownShareAgorot] = quote.shareAmountsAgorot;
  const label = ownShareAgorot
    ? t('bookingSetup.confirm') + NON_BREAKING_SEPARATOR + formatMoney(ownShareAgorot)
    : t('bookingSetup.confirmFree');
  return (
    <FooterBar>
      <SubmissionNotice quote={quote} submission={submission} />
      <Button
        label={label}
        requiresNetwork
        isLoading={submission.isSubmitting}
        onPress={onConfirm}
      />
    </FooterBar>
  );
}
