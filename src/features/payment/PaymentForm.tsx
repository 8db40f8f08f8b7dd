import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { Column } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

import { CardPicker, getDefaultSelection } from './CardPicker';
import { formatCardName, useSavedCards } from './cards';
import { PaymentProgress } from './PaymentProgress';
import { type CardSelection, type Payable, useCheckout } from './useCheckout';

const CARD_PICKER_HEIGHT = 118;

interface PaymentFormProps {
  payable: Payable;
  amountAgorot: number;
  amountLabel: string;
  /** What the payment is for, shown below the amount. */
  children: ReactNode;
  /** Deadlines and refund terms, shown below the cards. */
  hints?: ReactNode;
  /** Replaces the form while nothing can be paid. A payment that has started keeps its place. */
  unavailableState?: ReactNode;
  successMessage: string;
  /** Called when the user continues from the success state. */
  onPaid: () => void;
}

/** Fills a screen below its header, and takes a payment from the choice of card to its result. */
export function PaymentForm({
  payable,
  amountAgorot,
  amountLabel,
  children,
  hints,
  unavailableState,
  successMessage,
  onPaid,
}: PaymentFormProps): ReactNode {
  const checkout = useCheckout(payable);
  const { data: cards = [], isLoading: isLoadingCards } = useSavedCards();
  const [chosenCard, setChosenCard] = useState<CardSelection>();
  const selection = chosenCard ?? getDefaultSelection(cards);
  const savedCard = cards.find((card) => card.id === selection.savedCardId);

  if (checkout.paymentId) {
    return (
      <PaymentProgress
        paymentId={checkout.paymentId}
        dueAgorot={unavailableState ? 0 : amountAgorot}
        successMessage={successMessage}
        onReopen={checkout.openCardForm}
        onAbandon={checkout.abandonPayment}
        onPaid={onPaid}
      />
    );
  }
  if (unavailableState) return unavailableState;
  return (
    <>
      <ScrollContent>
        <Column accessible align="center" style={styles.amountBlock}>
          <Text variant="detail" color="textMuted" isCentered>
            {amountLabel}
          </Text>
          <Text variant="display" isCompact adjustsFontSizeToFit style={styles.amount}>
            {formatMoney(amountAgorot)}
          </Text>
        </Column>
        {children}
        <SectionHeader title={t('payment.payWith')} />
        {isLoadingCards ? (
          <Skeleton height={CARD_PICKER_HEIGHT} />
        ) : (
          <CardPicker
            cards={cards}
            value={selection}
            isDisabled={checkout.isStarting}
            onChange={setChosenCard}
          />
        )}
        {hints}
      </ScrollContent>
      <FooterBar caption={savedCard && t('payment.chargedTo', { card: formatCardName(savedCard) })}>
        <ErrorNotice error={checkout.error} />
        <Button
          icon="lock-closed"
          label={t('payment.pay', { amount: formatMoney(amountAgorot) })}
          requiresNetwork
          isDisabled={isLoadingCards}
          isLoading={checkout.isStarting}
          onPress={() => checkout.startPayment(amountAgorot, selection)}
        />
      </FooterBar>
    </>
  );
}

export function PaymentFormSkeleton(): ReactElement {
  return (
    <>
      <Column align="center" gap="sm" style={styles.amountBlock}>
        <Skeleton height={14} width={80} />
        <Skeleton height={48} width={180} />
      </Column>
      <Skeleton height={78} />
      <Skeleton height={134} />
      <Skeleton height={20} width={90} />
      <Skeleton height={CARD_PICKER_HEIGHT} />
    </>
  );
}

const styles = StyleSheet.create({
  amountBlock: { paddingTop: Spacing.lg, paddingBottom: Spacing.sm },
  amount: { fontSize: 46, lineHeight: 58 },
});
