import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { SavedCard } from '@/api/generated';
import { deleteSavedCardMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ListCard } from '@/components/Card';
import { ConfirmationButtons } from '@/components/ConfirmationButtons';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Hint } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Sheet } from '@/components/Sheet';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatCardExpiry, formatCardName, useSavedCards } from '@/features/payment/cards';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { openTab } from '@/utils/navigation';

function DeleteCardSheet({
  card,
  onClose,
}: {
  card: SavedCard;
  onClose: () => void;
}): ReactElement {
  const deletion = useMutation({
    ...deleteSavedCardMutation(),
    meta: { invalidatedTags: ['payments'] },
    onSuccess() {
      onClose();
      showToast(t('paymentHistory.cards.deleted'));
    },
  });
  return (
    <Sheet
      title={t('paymentHistory.cards.confirmTitle')}
      onClose={onClose}
      footer={
        <ConfirmationButtons
          confirmLabel={t('paymentHistory.cards.confirm')}
          cancelLabel={t('paymentHistory.cards.keep')}
          isPending={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate({ path: { id: card.id } })}
          onCancel={onClose}
        />
      }
    >
      <Text color="textSecondary">
        {t('paymentHistory.cards.confirmMessage', { card: formatCardName(card) })}
      </Text>
    </Sheet>
  );
}

export function SavedCardsScreen(): ReactElement {
  const query = useSavedCards();
  const [cardToDelete, setCardToDelete] = useState<SavedCard | null>(null);

  function renderCard(card: SavedCard): ReactElement {
    return (
      <ListRow
        key={card.id}
        icon="card"
        title={formatCardName(card)}
        subtitle={formatCardExpiry(card)}
        trailing={
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('paymentHistory.cards.delete', { card: formatCardName(card) })}
            onPress={() => setCardToDelete(card)}
          />
        }
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('paymentHistory.cards.title')} />}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(cards) =>
          cards.length === 0 ? (
            <EmptyState
              icon="card"
              title={t('paymentHistory.cards.emptyTitle')}
              message={t('paymentHistory.cards.addHint')}
              action={{ label: t('paymentHistory.book'), onPress: () => openTab('/clubs') }}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <ListCard>{cards.map(renderCard)}</ListCard>
              <Hint icon="lock-closed-outline" message={t('paymentHistory.cards.securityHint')} />
              <Hint icon="add-circle-outline" message={t('paymentHistory.cards.addHint')} />
            </ScrollContent>
          )
        }
      </QueryState>
      {cardToDelete && (
        <DeleteCardSheet card={cardToDelete} onClose={() => setCardToDelete(null)} />
      )}
    </Screen>
  );
}
