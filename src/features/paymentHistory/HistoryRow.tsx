import type { ReactElement } from 'react';

import type { PaymentRecord, PaymentSubject, Refund } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { type PillTone, StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/theme';
import { getLocalized, t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { isolateLtr, joinDetails } from '@/utils/text';
import { formatDate } from '@/utils/time';

import type { HistoryEntry } from './entries';

const SUBJECT_ICONS = { booking: 'tennisball', class: 'school', tournament: 'trophy' } as const;

const STATUSES = {
  paid: { tone: 'success', amountColor: 'text' },
  pending: { tone: 'warning', amountColor: 'text' },
  declined: { tone: 'error', amountColor: 'textMuted' },
  not_completed: { tone: 'neutral', amountColor: 'textMuted' },
  refund_succeeded: { tone: 'success', amountColor: 'primary' },
  refund_pending: { tone: 'warning', amountColor: 'text' },
  refund_failed: { tone: 'error', amountColor: 'error' },
} satisfies Record<string, { tone: PillTone; amountColor: ColorName }>;

interface RowContent {
  icon: IconName;
  subtitle: string;
  status: keyof typeof STATUSES;
}

export function formatSubject(subject: PaymentSubject): string {
  const unbreakableDate = formatDate(subject.start, 'dayMonth').replace(' ', '\u00a0');
  return `${getLocalized(subject, 'name')}, ${unbreakableDate}`;
}

function describeCharge(payment: PaymentRecord): RowContent {
  const { failureReason, subject, cardBrand, cardLastDigits } = payment;
  if (failureReason) {
    return { icon: 'card', subtitle: t('paymentHistory.notCharged'), status: failureReason };
  }
  return {
    icon: SUBJECT_ICONS[subject.type],
    subtitle: joinDetails(
      t(`paymentHistory.purpose.${payment.isCover ? 'cover' : subject.type}`),
      cardBrand && isolateLtr(`${cardBrand}\u00a0${cardLastDigits}`),
    ),
    status: payment.state === 'pending' ? 'pending' : 'paid',
  };
}

function describeRefund({ reason, state }: Refund): RowContent {
  return {
    icon: 'arrow-undo',
    subtitle: t(`paymentHistory.refundReason.${reason}`),
    status: `refund_${state}`,
  };
}

interface HistoryRowProps {
  entry: HistoryEntry;
  title: string;
  onPress?: () => void;
}

export function HistoryRow({
  entry: { payment, refund },
  title,
  onPress,
}: HistoryRowProps): ReactElement {
  const { icon, subtitle, status } = refund ? describeRefund(refund) : describeCharge(payment);
  const { tone, amountColor } = STATUSES[status];
  const { amountAgorot } = refund ?? payment;
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      trailing={
        <Column align="flex-end">
          <Text variant="label" color={amountColor} isCompact>
            {formatMoney(amountAgorot, status === 'refund_succeeded' ? '+' : '')}
          </Text>
          <StatusPill tone={tone} label={t(`paymentHistory.status.${status}`)} />
        </Column>
      }
    />
  );
}
