import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SavedCard } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { RadioRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { t } from '@/i18n';

import { formatCardExpiry, formatCardName, isCardExpired } from './cards';
import type { CardSelection } from './useCheckout';

interface CardPickerProps {
  cards: SavedCard[];
  value: CardSelection;
  isDisabled: boolean;
  onChange: (value: CardSelection) => void;
}

export function getDefaultSelection(cards: SavedCard[]): CardSelection {
  const newestCard = cards.find((card) => !isCardExpired(card));
  return newestCard ? { savedCardId: newestCard.id } : { saveCard: false };
}

export function CardPicker({ cards, value, isDisabled, onChange }: CardPickerProps): ReactElement {
  const { savedCardId, saveCard = false } = value;
  return (
    <View role="radiogroup" aria-label={t('payment.payWith')}>
      <ListCard>
        {cards.map((card) => (
          <RadioRow
            key={card.id}
            icon="card"
            title={formatCardName(card)}
            subtitle={formatCardExpiry(card)}
            isSelected={card.id === savedCardId}
            isDisabled={isDisabled || isCardExpired(card)}
            onPress={() => onChange({ savedCardId: card.id })}
          />
        ))}
        <RadioRow
          icon="add"
          title={t('payment.newCard')}
          subtitle={t('payment.newCardHint')}
          isSelected={!savedCardId}
          isDisabled={isDisabled}
          onPress={() => onChange({ saveCard })}
        />
        {!savedCardId && (
          <SwitchRow
            title={t('payment.saveCard')}
            subtitle={t('payment.saveCardHint')}
            value={saveCard}
            isDisabled={isDisabled}
            onChange={(isSaved) => onChange({ saveCard: isSaved })}
          />
        )}
      </ListCard>
    </View>
  );
}
