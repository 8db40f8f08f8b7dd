import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DeletionItem, DeletionQuote } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { CARD_PADDING } from '@/constants/theme';
import { getLocalized, t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatDeadline, formatTime } from '@/utils/time';

interface RefundLineProps {
  payer: 'you' | 'others';
  paidAgorot: number;
  refundAgorot: number;
}

function getRefundExtent(paidAgorot: number, refundAgorot: number): 'full' | 'partial' | 'none' {
  if (refundAgorot === 0) return 'none';
  return refundAgorot < paidAgorot ? 'partial' : 'full';
}

function RefundLine({ payer, paidAgorot, refundAgorot }: RefundLineProps): ReactElement | null {
  if (paidAgorot === 0) return null;
  const extent = getRefundExtent(paidAgorot, refundAgorot);
  return (
    <Text variant="caption" weight="semibold" color={extent === 'full' ? 'primaryDark' : 'error'}>
      {t(`settings.deletion.refunds.${payer}.${extent}`, {
        paid: formatMoney(paidAgorot),
        refund: formatMoney(refundAgorot),
      })}
    </Text>
  );
}

export function DeletionItems({ items }: { items: DeletionItem[] }): ReactElement {
  if (items.length === 0) {
    return <Notice tone="neutral" icon="calendar-outline" title={t('settings.deletion.noGames')} />;
  }
  return (
    <ListCard>
      {items.map((item) => (
        <Row key={item.id} accessible align="flex-start" gap="md" style={styles.item}>
          <DateTile date={item.start} />
          <Column isFlexible gap="xs">
            <Text variant="label">
              {joinDetails(formatTime(item.start), getLocalized(item, 'title'))}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`settings.deletion.actions.${item.action}`)}
            </Text>
            <RefundLine payer="you" paidAgorot={item.paidAgorot} refundAgorot={item.refundAgorot} />
            <RefundLine
              payer="others"
              paidAgorot={item.othersPaidAgorot}
              refundAgorot={item.othersRefundAgorot}
            />
            {item.fullRefundAt ? (
              <Text variant="caption" color="warningText">
                {t('settings.deletion.waitForHold', {
                  deadline: formatDeadline(item.fullRefundAt),
                })}
              </Text>
            ) : null}
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

export function DeletionTotals({ quote }: { quote: DeletionQuote }): ReactElement | null {
  const { refundAgorot, unrefundedAgorot } = quote;
  if (refundAgorot === 0 && unrefundedAgorot === 0) return null;
  return (
    <ListCard>
      <ValueRow
        isTotal
        label={t('settings.deletion.totalRefund')}
        value={formatMoney(refundAgorot)}
      />
      {unrefundedAgorot > 0 && (
        <ValueRow
          isTotal
          label={t('settings.deletion.totalUnrefunded')}
          value={formatMoney(unrefundedAgorot)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  item: { padding: CARD_PADDING },
});
