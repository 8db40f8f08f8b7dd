import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PaymentRecord } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { PaymentDetails } from '@/features/payment/PaymentDetails';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { formatDayTime } from '@/utils/time';

import { listPaymentEntries } from './entries';
import { formatSubject, HistoryRow } from './HistoryRow';

interface PaymentSheetProps {
  payment: PaymentRecord;
  onClose: () => void;
}

export function PaymentSheet({ payment, onClose }: PaymentSheetProps): ReactElement {
  const lacksEmail = useProfile().data?.email === null;
  const { type, id } = payment.subject;

  function openRoute(route: string): void {
    onClose();
    router.push(route);
  }

  return (
    <Sheet
      title={formatSubject(payment.subject)}
      onClose={onClose}
      footer={
        id && (
          <Button
            label={t(`paymentHistory.view.${type}`)}
            onPress={() => openRoute(`/${type === 'booking' ? 'bookings' : 'activities'}/${id}`)}
          />
        )
      }
    >
      <ListCard>
        {listPaymentEntries(payment, 'all').map((entry) => (
          <HistoryRow key={entry.id} entry={entry} title={formatDayTime(entry.createdAt)} />
        ))}
      </ListCard>
      <PaymentDetails payment={payment} />
      {lacksEmail && (
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('paymentHistory.getReceipts')}
          onPress={() => openRoute('/settings/email')}
        />
      )}
    </Sheet>
  );
}
