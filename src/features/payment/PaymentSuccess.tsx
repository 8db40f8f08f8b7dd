import type { ReactElement } from 'react';

import type { Payment } from '@/api/generated';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { ScrollContent } from '@/components/ScrollContent';
import { PushPermissionPrompt } from '@/features/notifications/PushPermissionPrompt';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

import { PaymentDetails } from './PaymentDetails';
import { PaymentOutcome } from './PaymentOutcome';

interface PaymentSuccessProps {
  payment: Payment;
  message: string;
  onContinue: () => void;
}

export function PaymentSuccess({
  payment,
  message,
  onContinue,
}: PaymentSuccessProps): ReactElement {
  const excess = payment.refunds.find((refund) => refund.reason === 'not_owed');
  const isReturnedInFull = excess?.amountAgorot === payment.amountAgorot;
  return (
    <>
      <ScrollContent>
        <PaymentOutcome
          tone="success"
          icon={isReturnedInFull ? 'arrow-undo' : undefined}
          title={t(isReturnedInFull ? 'payment.returnedTitle' : 'payment.successTitle')}
          message={
            excess
              ? t('payment.returnedMessage', { amount: formatMoney(excess.amountAgorot) })
              : message
          }
        />
        <PaymentDetails payment={payment} />
        <PushPermissionPrompt message={t('payment.pushReason')} />
      </ScrollContent>
      <FooterBar>
        <Button label={t('common.continue')} onPress={onContinue} />
      </FooterBar>
    </>
  );
}
