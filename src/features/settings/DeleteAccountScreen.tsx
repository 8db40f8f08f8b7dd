import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { DeletionQuote } from '@/api/generated';
import {
  deleteAccountMutation,
  getDeletionQuoteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { UNCACHED_QUERY_OPTIONS } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { FooterBar } from '@/components/FooterBar';
import { Header } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { endSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

import { DeletionItems, DeletionTotals } from './DeletionFigures';

function DeletionPreview({ quote }: { quote: DeletionQuote }): ReactElement {
  // A copy, so that a background refresh cannot change the figures that the user is confirming.
  const [reviewedQuote, setReviewedQuote] = useState<DeletionQuote | null>(null);
  const closeSheet = (): void => setReviewedQuote(null);
  const deletion = useMutation({
    ...deleteAccountMutation(),
    onSuccess() {
      endSession();
      showToast(t('settings.deletion.done'));
    },
    onError: closeSheet,
  });
  return (
    <>
      <ScrollContent>
        <SectionHeader title={t('settings.deletion.upcoming')} />
        <DeletionItems items={quote.items} />
        <DeletionTotals quote={quote} />
        <SectionHeader title={t('settings.deletion.data')} />
        <ListCard>
          <ListRow
            icon="trash-outline"
            title={t('settings.deletion.erased')}
            subtitle={t('settings.deletion.erasedHint')}
          />
          <ListRow
            icon="receipt-outline"
            title={t('settings.deletion.kept')}
            subtitle={t('settings.deletion.keptHint')}
          />
        </ListCard>
      </ScrollContent>
      <FooterBar>
        <ErrorNotice error={deletion.error} />
        <Button
          variant="destructive"
          label={t('settings.deletion.submit')}
          requiresNetwork
          onPress={() => setReviewedQuote(quote)}
        />
      </FooterBar>
      {reviewedQuote && (
        <Sheet
          title={t('settings.deletion.confirmTitle')}
          onClose={closeSheet}
          footer={
            <>
              <Button
                variant="destructive"
                label={t('settings.deletion.confirm')}
                requiresNetwork
                isLoading={deletion.isPending}
                onPress={() => deletion.mutate({ query: { quoteId: reviewedQuote.quoteId } })}
              />
              <Button
                label={t('settings.deletion.keep')}
                isDisabled={deletion.isPending}
                onPress={closeSheet}
              />
            </>
          }
        >
          <Text color="textSecondary">{t('settings.deletion.confirmMessage')}</Text>
          <DeletionTotals quote={reviewedQuote} />
        </Sheet>
      )}
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const query = useQuery({ ...getDeletionQuoteOptions(), ...UNCACHED_QUERY_OPTIONS });
  return (
    <Screen header={<Header title={t('settings.deletion.title')} />}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(quote) => <DeletionPreview quote={quote} />}
      </QueryState>
    </Screen>
  );
}
