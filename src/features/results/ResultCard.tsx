import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Result } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { CARD_PADDING, Spacing } from '@/constants/theme';

import { ResultRow } from './ResultRow';
import { ReviewActions } from './ReviewActions';

export function ResultCard({ result }: { result: Result }): ReactElement {
  return (
    <ListCard>
      <ResultRow result={result} />
      {result.canReview && (
        <View style={styles.actions}>
          <ReviewActions result={result} isSmall />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: CARD_PADDING, paddingVertical: Spacing.md },
});
