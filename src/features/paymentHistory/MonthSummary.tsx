import type { ReactElement } from 'react';

import type { PaymentSummary } from '@/api/generated';
import { HeroCard } from '@/components/HeroCard';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { formatDate } from '@/utils/time';

export function MonthSummary({ summary }: { summary: PaymentSummary }): ReactElement {
  const { spentAgorot, pendingRefundAgorot, failedRefundAgorot } = summary;
  const month = formatDate(summary.month, 'month');
  return (
    <>
      <HeroCard>
        <Row accessible isWrapping justify="space-between">
          <Column>
            <Text variant="detail" color="textInverse">
              {t(`paymentHistory.summary.${spentAgorot < 0 ? 'netRefund' : 'spent'}`, { month })}
            </Text>
            <Text variant="display" color="textInverse">
              {formatMoney(Math.abs(spentAgorot))}
            </Text>
          </Column>
          <Column>
            <Text variant="detail" color="textInverse">
              {t('paymentHistory.summary.charged', { amount: formatMoney(summary.chargedAgorot) })}
            </Text>
            <Text variant="label" color="accent">
              {t('paymentHistory.summary.refunded', {
                amount: formatMoney(summary.refundedAgorot),
              })}
            </Text>
          </Column>
        </Row>
      </HeroCard>
      {failedRefundAgorot > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t('paymentHistory.failedRefund', { amount: formatMoney(failedRefundAgorot) })}
          message={t('paymentHistory.failedRefundHint')}
        />
      )}
      {pendingRefundAgorot > 0 && (
        <Notice
          icon="time-outline"
          title={t('paymentHistory.pendingRefund', { amount: formatMoney(pendingRefundAgorot) })}
        />
      )}
    </>
  );
}
