import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { ListSkeleton, SkeletonGroup } from '@/components/Skeleton';
import { Spacing } from '@/constants/theme';
import { t } from '@/i18n';

interface SheetQueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryState` in the compact form that fits a sheet. */
export function SheetQueryState<Data>({ query, children }: SheetQueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('common.offlineHint')}
      />
    );
  }
  if (query.error) {
    return (
      <>
        <ErrorNotice error={query.error} />
        <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
      </>
    );
  }
  return (
    <View style={styles.skeleton}>
      <SkeletonGroup>
        <ListSkeleton rowCount={3} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the group's padding, which the sheet already has.
  skeleton: { marginHorizontal: -Spacing.lg },
});
